"""Objects that several scenes share. The origin is where an object stands, or hangs from."""

from dev.seed.pictures.canvas import WHITE, Canvas, mix_colors
from dev.seed.pictures.palettes import (
    CREAM,
    GOLD,
    LEAF,
    LIGHT_LEAF,
    SHADOW,
    WOOD,
    Palette,
)


def draw_floor(canvas: Canvas, palette: Palette) -> None:
    canvas.fill_box(0, -24, 1200, 400, palette.floor)
    canvas.fill_box(0, -24, 1200, 6, SHADOW)


def draw_room(canvas: Canvas, palette: Palette) -> None:
    canvas.fill_box(0, -116, 1200, 100, mix_colors(palette.wall, WHITE, 0.3))
    for x in range(-540, 541, 30):
        canvas.fill_box(x, -108, 3, 90, palette.wall)
    draw_floor(canvas, palette)
    for x in range(-600, 601, 160):
        canvas.fill_path(f"M{x},-18 L{x + 80},-18 {(x + 80) * 2},260 {x * 2},260", "#ffffff14")


def draw_backdrop(canvas: Canvas, palette: Palette) -> None:
    for radius in (520, 390, 260):
        canvas.fill_circle(0, -40, radius, "#ffffff24")
    draw_floor(canvas, palette)


def draw_shadow(canvas: Canvas, width: float) -> None:
    canvas.fill_ellipse(0, 0, width, 18, SHADOW)


def draw_leaf(canvas: Canvas, color: str) -> None:
    canvas.fill_path("M0,0 C-26,-36 -22,-74 0,-100 C22,-74 26,-36 0,0", color)


def draw_plant(canvas: Canvas, pot_color: str = CREAM) -> None:
    draw_shadow(canvas, 84)
    for degrees in (-34, 0, 34):
        draw_leaf(canvas.transform_axes(0, -44, 1.35 - abs(degrees) / 200, degrees), LEAF)
    for degrees in (-58, -16, 18, 58):
        draw_leaf(canvas.transform_axes(0, -44, 1.05 - abs(degrees) / 200, degrees), LIGHT_LEAF)
    canvas.fill_path("M-32,-56 L32,-56 Q32,-16 20,0 L-20,0 Q-32,-16 -32,-56", pot_color)


def draw_frond(canvas: Canvas) -> None:
    canvas.stroke_path("M0,0 L0,-230", LEAF, 4)
    draw_leaf(canvas.transform_axes(0, -225, 0.6), LEAF)
    for side, color in zip(canvas.list_mirrored_sides(), (LEAF, LIGHT_LEAF), strict=True):
        for index in range(5):
            draw_leaf(side.transform_axes(0, -50 - index * 40, 0.9 - index * 0.07, 52), color)


def draw_flower(canvas: Canvas, color: str) -> None:
    for degrees in range(0, 360, 72):
        canvas.transform_axes(0, 0, degrees=degrees).fill_ellipse(0, -22, 27, 40, color)
    canvas.fill_circle(0, 0, 10, GOLD)


def draw_pendant_lamp(canvas: Canvas, color: str) -> None:
    canvas.fill_circle(0, 30, 58, "#fff3c430")
    canvas.fill_box(0, -400, 3, 400, color)
    canvas.fill_circle(0, 36, 12, CREAM)
    canvas.fill_path("M-36,34 C-34,-12 34,-12 36,34", color)


def draw_bottle(canvas: Canvas, color: str, cap_color: str) -> None:
    canvas.fill_box(0, -186, 12, 30, cap_color)
    canvas.fill_box(10, -194, 48, 12, cap_color, 6)
    canvas.fill_box(0, -168, 32, 24, cap_color, 4)
    canvas.fill_box(0, -150, 80, 150, color, 20)
    canvas.fill_box(0, -106, 56, 70, CREAM, 6)
    draw_leaf(canvas.transform_axes(-7, -51, 0.42, 20), LIGHT_LEAF)


def draw_shelf(canvas: Canvas, palette: Palette) -> None:
    for x, scale, color in [(-34, 0.28, palette.accent), (0, 0.22, WHITE), (32, 0.26, GOLD)]:
        draw_bottle(canvas.transform_axes(x, 0, scale), color, palette.dark)
    canvas.fill_box(0, 0, 120, 8, WOOD, 4)


def draw_towels(canvas: Canvas, color: str) -> None:
    draw_shadow(canvas, 160)
    for x, y, towel_color in [(-34, -34, CREAM), (34, -34, CREAM), (0, -91, color)]:
        towel = canvas.transform_axes(x, y)
        towel.fill_circle(0, 0, 34, towel_color)
        spiral = "M0,0 C12,-2 10,16 -4,14 C-24,8 -16,-22 4,-19 Q26,-14 22,12"
        towel.stroke_path(spiral, mix_colors(towel_color, "#5f3626", 0.22), 3)


def draw_candle(canvas: Canvas) -> None:
    draw_shadow(canvas, 76)
    canvas.fill_circle(0, -86, 34, "#fff3c450")
    canvas.fill_box(0, -64, 52, 64, CREAM, 8)
    canvas.fill_path("M0,-66 C-18,-70 -8,-90 0,-104 C8,-90 18,-70 0,-66", GOLD)


def draw_sparkles(canvas: Canvas) -> None:
    star = "M0,-24 Q3,-3 24,0 Q3,3 0,24 Q-3,3 -24,0 Q-3,-3 0,-24"
    for x, y, scale in [(0, 0, 1), (34, 32, 0.55), (-26, 40, 0.35)]:
        canvas.transform_axes(x, y, scale).fill_path(star, WHITE)


def draw_foam(canvas: Canvas) -> None:
    for x, y, radius in [(-54, 4, 18), (-26, -8, 26), (10, -16, 30), (42, 0, 22), (0, 8, 22)]:
        canvas.fill_circle(x, y, radius, WHITE)
    for x, y, radius in [(-48, -60, 13), (34, -78, 17), (-8, -108, 8)]:
        canvas.fill_circle(x, y, radius, "#ffffff80")
        canvas.fill_circle(x - radius / 3, y - radius / 3, radius / 4, WHITE)

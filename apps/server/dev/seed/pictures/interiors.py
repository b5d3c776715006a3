"""Scenes of a store's premises. The origin is the middle of the floor."""

from dev.seed.pictures import props
from dev.seed.pictures.canvas import WHITE, Canvas, mix_colors
from dev.seed.pictures.palettes import CREAM, GLASS, GOLD, HIGHLIGHT, SHADOW, STEEL, WOOD, Palette


def draw_glass_panel(canvas: Canvas, width: float, frame_color: str, radius: float) -> None:
    canvas.fill_box(0, -250, width, 176, frame_color, radius)
    canvas.fill_box(0, -243, width - 14, 162, GLASS, radius - 7)
    canvas.stroke_path("M-38,-190 L-8,-220", WHITE, 8)
    canvas.stroke_path("M-34,-172 L10,-216", WHITE, 4)


def draw_styling_station(canvas: Canvas, palette: Palette, mirror_radius: float) -> None:
    draw_glass_panel(canvas, 144, GOLD, mirror_radius)
    canvas.fill_box(0, -92, 190, 20, CREAM, 5)
    chair = canvas.transform_axes(0, 18)
    props.draw_shadow(chair, 130)
    chair.fill_box(0, -50, 14, 46, STEEL)
    chair.fill_path("M-46,0 Q0,-26 46,0", palette.dark)
    chair.fill_box(0, -152, 92, 100, palette.accent, 28)
    for side in chair.list_mirrored_sides():
        side.fill_box(15, -136, 3, 54, SHADOW)
        side.fill_box(54, -98, 20, 52, palette.dark, 10)
    chair.fill_box(0, -70, 108, 28, mix_colors(palette.accent, WHITE, 0.18), 13)


def draw_salon(canvas: Canvas, palette: Palette) -> None:
    props.draw_room(canvas, palette)
    for x in (-260, 0, 260):
        draw_styling_station(canvas.transform_axes(x, 0), palette, mirror_radius=72)
    for side in canvas.list_mirrored_sides():
        props.draw_pendant_lamp(side.transform_axes(130, -268, 0.85), palette.dark)
        props.draw_shelf(side.transform_axes(130, -140, 0.7), palette)
        props.draw_plant(side.transform_axes(445, 10, 1.05))


def draw_barbershop(canvas: Canvas, palette: Palette) -> None:
    props.draw_room(canvas, palette)
    for side in canvas.list_mirrored_sides():
        draw_styling_station(side.transform_axes(180, 0), palette, mirror_radius=16)
        props.draw_pendant_lamp(side.transform_axes(350, -272), GOLD)
        props.draw_shelf(side.transform_axes(350, -140), palette)
        props.draw_plant(side.transform_axes(470, 10, 0.85), WOOD)
    canvas.fill_circle(0, -250, 22, CREAM)
    canvas.fill_box(0, -232, 48, 160, CREAM)
    for index, y in enumerate(range(-206, -80, 30)):
        stripe = f"M-24,{y} L24,{y - 26} 24,{y - 11} -24,{y + 15}"
        canvas.fill_path(stripe, "#3573c4" if index % 2 else palette.accent)
    for y in (-242, -84):
        canvas.fill_box(0, y, 62, 18, GOLD, 7)


def draw_storefront(canvas: Canvas, palette: Palette) -> None:
    for side in canvas.list_mirrored_sides():
        side.fill_box(440, -380, 240, 380, HIGHLIGHT)
        for x in (400, 490):
            side.fill_box(x, -330, 54, 84, palette.wall, 6)
    props.draw_floor(canvas, palette)
    canvas.fill_box(0, -600, 620, 594, CREAM)
    canvas.fill_box(0, -196, 116, 190, palette.dark, 6)
    canvas.fill_box(0, -184, 90, 112, GLASS, 4)
    canvas.fill_box(0, -148, 52, 24, palette.accent, 5)
    canvas.fill_circle(38, -56, 6, GOLD)
    canvas.fill_box(0, -10, 660, 16, mix_colors(palette.floor, WHITE, 0.5), 4)
    for x in (-180, 180):
        draw_glass_panel(canvas.transform_axes(x, 34), 196, palette.dark, 8)
        props.draw_shelf(canvas.transform_axes(x, -56, 1.1), palette)
        props.draw_plant(canvas.transform_axes(x * 2.2, 12), palette.accent)
    for x in (-180, 0, 180):
        draw_glass_panel(canvas.transform_axes(x, -270, 0.7), 160, palette.dark, 8)
    for index, x in enumerate(range(-312, 313, 52)):
        color = mix_colors(palette.accent, WHITE, 0.8) if index % 2 else palette.accent
        canvas.fill_circle(x, -200, 26, SHADOW)
        canvas.fill_circle(x, -210, 26, color)
        canvas.fill_box(x, -262, 52, 52, color)
    canvas.fill_box(0, -274, 690, 16, palette.dark, 8)


def draw_reception(canvas: Canvas, palette: Palette) -> None:
    props.draw_room(canvas, palette)
    sofa = canvas.transform_axes(-190, 14)
    props.draw_shadow(sofa, 330)
    for side in sofa.list_mirrored_sides():
        side.fill_box(115, -24, 10, 24, palette.dark)
        side.fill_box(63, -136, 126, 100, palette.accent, 26)
        side.transform_axes(82, -94, degrees=14).fill_box(0, -26, 54, 54, CREAM, 12)
        side.fill_box(138, -96, 36, 76, palette.accent, 16)
        side.fill_box(54, -268, 84, 104, WOOD, 4)
        side.fill_box(54, -262, 72, 92, CREAM)
        props.draw_frond(side.transform_axes(48, -177, 0.27, 10))
    sofa.fill_box(0, -66, 252, 46, mix_colors(palette.accent, WHITE, 0.2), 14)
    desk = canvas.transform_axes(190, 14)
    props.draw_shadow(desk, 330)
    desk.fill_box(0, -116, 280, 116, WOOD, 6)
    for x in range(-120, 121, 20):
        desk.fill_box(x, -116, 4, 116, SHADOW)
    desk.fill_box(-60, -176, 80, 54, palette.dark, 6)
    props.draw_shelf(desk.transform_axes(70, -126, 0.9), palette)
    desk.fill_box(0, -126, 304, 16, CREAM, 6)
    for side in desk.list_mirrored_sides():
        props.draw_pendant_lamp(side.transform_axes(70, -272), palette.dark)
    for x in (-440, 440):
        props.draw_plant(canvas.transform_axes(x, 10))


def draw_massage_room(canvas: Canvas, palette: Palette) -> None:
    for x in range(-540, 541, 45):
        canvas.fill_box(x, -600, 4, 600, SHADOW)
    props.draw_floor(canvas, palette)
    canvas.fill_ellipse(0, 22, 720, 80, "#f0b84d30")
    for x in (-170, 0, 170):
        window = canvas.transform_axes(x, -110)
        outline = "M-60,0 L-54,-104 Q-14,-124 0,-156 Q14,-124 54,-104 L60,0 -60,0"
        window.fill_path(outline, "#ffe2a3")
        props.draw_frond(window.transform_axes(0, 0, 0.42, x / 20))
        window.stroke_path(outline, palette.dark, 9)
    for side in canvas.list_mirrored_sides():
        side.fill_box(200, -20, 22, 42, WOOD, 4)
        props.draw_pendant_lamp(side.transform_axes(320, -250), GOLD)
        props.draw_plant(side.transform_axes(440, 12, 1.15), GOLD)
        props.draw_candle(side.transform_axes(310, 22, 0.7))
    canvas.fill_box(0, -34, 490, 24, WOOD, 6)
    canvas.fill_box(0, -72, 470, 40, CREAM, 18)
    canvas.fill_box(40, -73, 130, 78, palette.accent, 4)
    for x in range(-10, 91, 20):
        canvas.transform_axes(x, -20, degrees=45).fill_box(0, -5, 10, 10, GOLD)
    canvas.fill_path("M-226,-72 Q-206,-120 -172,-150 Q-138,-120 -118,-72", "#c9503f")
    canvas.stroke_path("M-200,-85 L-172,-126 -144,-85 -200,-85", GOLD, 4)
    props.draw_towels(canvas.transform_axes(168, -71, 0.5), "#c9503f")


def draw_exercise_room(canvas: Canvas, palette: Palette) -> None:
    props.draw_room(canvas, palette)
    for y in range(-240, -20, 34):
        canvas.fill_box(-330, y, 120, 8, WOOD)
    for x in (-390, -270):
        canvas.fill_box(x, -262, 14, 256, WOOD, 6)
    props.draw_shadow(canvas.transform_axes(0, 20), 400)
    for x in (-72, 72):
        draw_glass_panel(canvas.transform_axes(x, -62, 0.8), 188, WHITE, 10)
        canvas.stroke_path(f"M{x * 2},16 L{-x},-60", STEEL, 12)
    canvas.fill_box(40, -86, 290, 30, palette.dark, 14)
    canvas.stroke_path("M-112,-72 L-186,-108", palette.dark, 30)
    props.draw_towels(canvas.transform_axes(120, -86, 0.42), palette.accent)
    ball = canvas.transform_axes(290, 20)
    props.draw_shadow(ball, 120)
    ball.fill_circle(0, -68, 68, palette.accent)
    ball.stroke_path("M-46,-80 Q-38,-110 -10,-116", mix_colors(palette.accent, WHITE, 0.5), 8)
    props.draw_shelf(canvas.transform_axes(290, -180), palette)
    props.draw_plant(canvas.transform_axes(450, 8, 1.1))

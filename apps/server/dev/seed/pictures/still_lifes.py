"""Close-up scenes of a store's tools and subjects. The origin is the middle of the floor."""

from dev.seed.pictures import props
from dev.seed.pictures.canvas import WHITE, Canvas, mix_colors
from dev.seed.pictures.palettes import (
    CREAM,
    GLASS,
    GOLD,
    HIGHLIGHT,
    INK,
    SHADOW,
    STEEL,
    WOOD,
    Palette,
)

PINK = "#f7a8b4"


def draw_leafy_backdrop(canvas: Canvas, palette: Palette) -> None:
    props.draw_backdrop(canvas, palette)
    for side in canvas.list_mirrored_sides():
        props.draw_frond(side.transform_axes(515, 190, 1.45, -12))


def draw_sparkling_backdrop(canvas: Canvas, palette: Palette) -> None:
    props.draw_backdrop(canvas, palette)
    for x, y in [(-430, -160), (330, -250), (450, -120), (-250, -380)]:
        props.draw_sparkles(canvas.transform_axes(x, y))


def draw_hair_tools(canvas: Canvas, palette: Palette) -> None:
    for x in range(-660, 661, 120):
        canvas.transform_axes(x, -120, degrees=25).fill_box(0, -400, 54, 800, "#ffffff1c")
    for x in (-300, 0, 300):
        canvas.fill_circle(x, -120, 138, CREAM)
    for side in canvas.transform_axes(0, -115, 0.9, 20).list_mirrored_sides():
        blade = side.transform_axes(0, 0, degrees=24)
        blade.fill_path("M-8,20 L-6,-130 Q18,-70 8,20", STEEL)
        blade.stroke_path("M0,14 L0,54 C-44,60 -30,108 0,108 C30,108 44,60 0,54", GOLD, 11)
        blade.fill_circle(0, 0, 5, palette.dark)
    comb = canvas.transform_axes(-300, -120, degrees=-35)
    comb.fill_box(0, -34, 212, 26, palette.dark, 12)
    for x in range(-102, 103, 12):
        comb.fill_box(x, -22, 7, 56, palette.dark, 3)
    dryer = canvas.transform_axes(305, -150, degrees=-12)
    dryer.stroke_path("M26,20 L34,110", palette.dark, 34)
    dryer.fill_box(-88, -30, 30, 60, palette.dark, 6)
    dryer.fill_path("M-78,-24 L30,-48 C100,-54 100,54 30,48 L-78,24", palette.accent)
    dryer.fill_circle(36, 0, 26, CREAM)
    dryer.fill_circle(36, 0, 14, GOLD)


def draw_nail_polish(canvas: Canvas, palette: Palette) -> None:
    draw_sparkling_backdrop(canvas, palette)
    for index, color in enumerate(["#5fbfae", PINK, palette.accent, "#ff9d6e", "#8e63d2"], -2):
        bottle = canvas.transform_axes(index * 150, 18, 1.3 - abs(index) * 0.17)
        props.draw_shadow(bottle, 124)
        bottle.fill_box(0, -210, 40, 96, palette.dark, 10)
        bottle.fill_box(-9, -198, 6, 66, HIGHLIGHT, 3)
        bottle.fill_box(0, -122, 46, 18, GOLD, 3)
        bottle.fill_box(0, -106, 104, 106, mix_colors(color, WHITE, 0.7), 32)
        bottle.fill_box(0, -97, 86, 82, color, 25)
        bottle.fill_box(-26, -82, 10, 46, HIGHLIGHT, 5)


def draw_spa_stones(canvas: Canvas, palette: Palette) -> None:
    draw_leafy_backdrop(canvas, palette)
    props.draw_shadow(canvas.transform_axes(0, 18), 290)
    for index, (y, width) in enumerate([(-20, 260), (-78, 200), (-124, 146)]):
        color = mix_colors("#36454f", WHITE, index * 0.12)
        canvas.fill_ellipse(0, y, width, width * 0.3, color)
        canvas.fill_ellipse(-width / 6, y - width / 16, width / 3, width / 20, "#ffffff20")
    for degrees in (-78, 78, -52, 52, -26, 26, 0):
        color = mix_colors("#ffe3ea", "#e8638f", abs(degrees) / 80)
        props.draw_leaf(canvas.transform_axes(0, -144, 1.1, degrees), color)
    props.draw_towels(canvas.transform_axes(-270, 16, 1.15), palette.accent)
    props.draw_candle(canvas.transform_axes(230, 10, 1.45))
    props.draw_candle(canvas.transform_axes(315, 22))
    props.draw_flower(canvas.transform_axes(-170, 4, 0.75), WHITE)


def draw_skincare(canvas: Canvas, palette: Palette) -> None:
    draw_leafy_backdrop(canvas, palette)
    canvas.fill_box(0, -10, 640, 36, CREAM, 10)
    props.draw_bottle(canvas.transform_axes(60, -10, 1.3), palette.accent, palette.dark)
    canvas.fill_box(-70, -216, 26, 60, CREAM, 13)
    canvas.fill_box(-70, -170, 44, 36, GOLD, 5)
    canvas.fill_box(-70, -138, 92, 128, palette.dark, 24)
    canvas.fill_path("M-70,-46 C-104,-50 -84,-84 -70,-106 C-56,-84 -36,-50 -70,-46", CREAM)
    canvas.fill_path("M-254,-196 L-154,-196 -176,-40 -232,-40", "#8fc7b0")
    canvas.fill_box(-204, -196, 98, 10, SHADOW)
    canvas.fill_box(-204, -42, 58, 32, GOLD, 5)
    props.draw_flower(canvas.transform_axes(-204, -124, 0.55), CREAM)
    canvas.fill_box(206, -82, 124, 72, PINK, 20)
    canvas.fill_box(206, -106, 128, 32, GOLD, 8)
    canvas.fill_box(206, -56, 60, 22, CREAM, 6)
    props.draw_sparkles(canvas.transform_axes(210, -210))


def draw_teeth(canvas: Canvas, palette: Palette) -> None:
    draw_sparkling_backdrop(canvas, palette)
    half_outline = (
        "M-1,-186 C40,-216 104,-204 100,-136 C98,-100 82,-90 76,-50 C68,16 34,10 26,-30 "
        "Q20,-62 -1,-62"
    )
    for x, scale in [(-260, 0.8), (0, 1.35)]:
        tooth = canvas.transform_axes(x, 18, scale)
        props.draw_shadow(tooth, 190)
        for side in tooth.list_mirrored_sides():
            side.fill_path(half_outline, WHITE)
            side.fill_circle(34, -138, 8, palette.dark)
            side.fill_ellipse(58, -116, 26, 16, PINK)
        tooth.stroke_path("M-20,-116 Q0,-92 20,-116", palette.dark, 6)
    brush = canvas.transform_axes(240, 10, degrees=10)
    brush.fill_box(0, -260, 18, 240, palette.accent, 9)
    for y in range(-252, -200, 11):
        brush.fill_box(-24, y, 32, 8, WHITE, 3)
    props.draw_shadow(canvas.transform_axes(250, 18), 130)
    canvas.fill_path("M194,-110 L306,-110 294,8 Q250,28 206,8", GOLD)
    canvas.fill_box(222, -92, 10, 80, HIGHLIGHT, 5)


def draw_car_wash(canvas: Canvas, palette: Palette) -> None:
    draw_sparkling_backdrop(canvas, palette)
    canvas.fill_ellipse(0, 26, 780, 46, "#a9dbf560")
    body = (
        "M-270,-22 Q-296,-70 -268,-122 L-214,-132 Q-170,-208 -110,-210 L20,-210 Q74,-206 136,-136 "
        "C220,-126 296,-116 286,-40 Q284,-22 266,-22"
    )
    canvas.fill_path(body, palette.accent)
    canvas.fill_path("M-180,-134 Q-150,-192 -104,-192 L16,-192 Q56,-188 102,-134", GLASS)
    canvas.fill_box(-44, -196, 14, 66, palette.accent)
    canvas.fill_box(-44, -130, 3, 100, palette.dark)
    canvas.fill_box(0, -114, 440, 6, HIGHLIGHT, 3)
    canvas.fill_ellipse(254, -90, 40, 24, CREAM)
    canvas.fill_box(-266, -108, 26, 20, "#ff6b5e", 7)
    for x in (-168, 168):
        for radius, color in [(54, INK), (31, GLASS), (22, STEEL), (8, INK)]:
            canvas.fill_circle(x, -26, radius, color)
    for x, y, scale in [(-130, -210, 0.9), (190, -134, 0.7), (-340, 4, 1), (350, 10, 0.8)]:
        props.draw_foam(canvas.transform_axes(x, y, scale))


def draw_pet_bath(canvas: Canvas, palette: Palette) -> None:
    props.draw_room(canvas, palette)
    props.draw_shadow(canvas.transform_axes(0, 30), 380)
    dog = canvas.transform_axes(0, -190)
    dog.fill_box(0, 30, 120, 120, WOOD, 40)
    dog.fill_ellipse(0, 0, 164, 148, "#e8b27c")
    dog.fill_ellipse(0, 32, 86, 66, CREAM)
    dog.fill_box(0, 36, 22, 30, PINK, 11)
    for side in dog.list_mirrored_sides():
        side.fill_path("M44,-64 C110,-80 134,24 98,38 C68,44 70,-20 44,-64", "#8a5638")
        side.fill_circle(32, -12, 8, INK)
        side.stroke_path("M0,20 C0,44 20,44 26,32", INK, 4)
    dog.fill_ellipse(0, 16, 28, 19, INK)
    for side in canvas.list_mirrored_sides():
        props.draw_foam(side.transform_axes(124, -108))
        side.stroke_path("M120,0 L134,24", GOLD, 16)
    canvas.fill_path("M-196,-90 L196,-90 Q190,12 100,12 L-100,12 Q-190,12 -196,-90", palette.accent)
    canvas.fill_box(0, -102, 430, 24, CREAM, 12)
    props.draw_towels(canvas.transform_axes(-340, 22), GOLD)
    props.draw_bottle(canvas.transform_axes(300, 22, 0.75), PINK, palette.dark)
    props.draw_plant(canvas.transform_axes(440, 12))

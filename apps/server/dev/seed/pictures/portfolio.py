"""Square pictures of a staff member's work."""

from dev.seed.pictures.canvas import WHITE, Canvas, create_canvas, mix_colors
from dev.seed.pictures.palettes import CREAM, GOLD, HIGHLIGHT, INK, PALETTES, SHADOW, Palette

PHOTO_SIZE = 540
PHOTOS_PER_STAFF = 3
BACKGROUND_PALETTES = ["peach", "jade", "lilac", "sky", "rose", "amber", "mint"]
HAIR_COLORS = ["#8a5638", "#33282e", "#b5553c", "#c79a62", "#6d3550"]
SKIN_COLORS = ["#f0c09c", "#e2a982", "#cf9068"]
# Width ratio and lightness.
HAIR_LAYERS = [(1, 0), (0.84, 0.14), (0.7, 0.03), (0.46, 0.2), (0.32, 0.07)]
LONG_HAIR_PATHS = [
    # Waves
    "M-1,-190 C90,-195 122,-120 120,-50 C118,0 156,20 142,70 C132,105 168,135 138,175 "
    "Q100,228 -1,222",
    # Bob
    "M-1,-190 C90,-195 122,-120 128,-50 C138,20 132,66 84,72 Q40,78 -1,76",
    # Straight layers
    "M-1,-190 C90,-195 118,-120 120,-50 C122,30 138,110 112,165 Q60,210 -1,220",
    # Flipped ends
    "M-1,-190 C90,-195 120,-120 120,-50 C120,20 104,80 152,104 Q110,146 -1,136",
]


def draw_shoulders(canvas: Canvas, skin_color: str, shirt_color: str) -> None:
    for side in canvas.list_mirrored_sides():
        side.fill_path("M-1,120 L60,118 C150,136 196,160 202,280 L-1,280", shirt_color)
        side.fill_path("M-1,20 L42,20 42,90 Q44,112 64,119 Q48,160 -1,160", skin_color)


def draw_long_hair(canvas: Canvas, palette: Palette, index: int) -> None:
    """A back view. Narrower copies of the outline form the strands."""
    color = HAIR_COLORS[index % len(HAIR_COLORS)]
    path = LONG_HAIR_PATHS[index % len(LONG_HAIR_PATHS)]
    draw_shoulders(canvas, SKIN_COLORS[index % len(SKIN_COLORS)], CREAM)
    for side in canvas.list_mirrored_sides():
        for width_ratio, lightness in HAIR_LAYERS:
            side.scale_width(width_ratio).fill_path(path, mix_colors(color, "#ffd9b0", lightness))
    for y in (-92, -70):
        canvas.transform_axes(88, y, degrees=-20).fill_box(0, 0, 58, 11, GOLD, 5)


def draw_short_hair(canvas: Canvas, palette: Palette, index: int) -> None:
    skin_color, hair_color = SKIN_COLORS[index % len(SKIN_COLORS)], HAIR_COLORS[index % 2]
    draw_shoulders(canvas, skin_color, palette.dark)
    canvas.fill_ellipse(0, 70, 84, 70, SHADOW)
    canvas.fill_box(0, -150, 186, 236, skin_color, 90)
    for side in canvas.list_mirrored_sides():
        side.fill_ellipse(96, -16, 34, 50, skin_color)
        side.fill_path("M74,-120 L97,-115 95,-36 84,-24", mix_colors(hair_color, skin_color, 0.4))
        side.stroke_path("M22,-50 Q40,-60 58,-50", hair_color, 8)
        side.fill_circle(39, -24, 7, INK)
    canvas.fill_ellipse(0, 6, 26, 14, SHADOW)
    canvas.fill_path("M-28,32 L28,32 C20,60 -20,60 -28,32", WHITE)
    hair_paths = [
        "M-96,-90 C-125,-190 -30,-225 60,-208 C120,-200 112,-130 94,-92 Q20,-130 -96,-90",
        "M-97,-84 C-112,-215 112,-215 97,-84 L60,-92 48,-80 20,-92 0,-80 -28,-92 -50,-80",
        "M-100,-60 C-135,-230 135,-230 100,-60 Q40,-70 18,-128 Q-20,-66 -100,-60",
    ]
    canvas.fill_path(hair_paths[index % len(hair_paths)], hair_color)


def draw_nails(canvas: Canvas, palette: Palette, index: int) -> None:
    skin_color = SKIN_COLORS[index % len(SKIN_COLORS)]
    hand = canvas.transform_axes(0, 0, degrees=12 if index % 2 else -12)
    for x, top in [(-129, -110), (-43, -170), (43, -140), (129, -50)]:
        hand.fill_box(x, top, 90, 600, mix_colors(skin_color, "#8c4632", 0.25), 45)
        hand.fill_box(x + 2, top, 84, 600, skin_color, 42)
        hand.fill_box(x + 1, top - 14, 56, 104, CREAM if x == 43 else palette.accent, 28)
        hand.fill_box(x - 12, top + 4, 9, 48, HIGHLIGHT, 4)
    for degrees in range(0, 360, 72):
        hand.transform_axes(44, -98, degrees=degrees).fill_ellipse(0, -12, 12, 18, palette.accent)
    hand.fill_circle(44, -98, 6, GOLD)
    hand.fill_box(43, 130, 90, 16, GOLD, 6)


DRAW_FUNCTIONS = {"long_hair": draw_long_hair, "short_hair": draw_short_hair, "nails": draw_nails}


def render_portfolio_photo(subject: str, index: int) -> bytes:
    palette = PALETTES[BACKGROUND_PALETTES[index % len(BACKGROUND_PALETTES)]]
    canvas = create_canvas(PHOTO_SIZE, PHOTO_SIZE, palette.wall)
    canvas.fill_circle(0, 0, 228, mix_colors(palette.wall, palette.dark, 0.12))
    DRAW_FUNCTIONS[subject](canvas, palette, index)
    return canvas.to_jpeg()


def render_portfolio(subject: str, staff_index: int) -> list[bytes]:
    indexes = range(staff_index * PHOTOS_PER_STAFF, (staff_index + 1) * PHOTOS_PER_STAFF)
    return [render_portfolio_photo(subject, index) for index in indexes]

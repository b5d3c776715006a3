from dev.seed.pictures.canvas import create_canvas
from dev.seed.pictures.palettes import PALETTES


def render_cover(scene: str, palette_name: str) -> bytes:
    palette = PALETTES[palette_name]
    canvas = create_canvas(1080, 660, palette.wall)
    canvas.fill_circle(0, 0, 100 + 5 * len(scene), palette.accent)
    return canvas.to_jpeg()

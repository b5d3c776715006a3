"""Store photos. A scene keeps its subject in the central 3:1 band, which cards crop to."""

from dev.seed.pictures import interiors, still_lifes
from dev.seed.pictures.canvas import create_canvas
from dev.seed.pictures.palettes import PALETTES

COVER_SIZE = (1080, 600)
FLOOR_Y = 120

DRAW_FUNCTIONS = {
    "barbershop": interiors.draw_barbershop,
    "exercise_room": interiors.draw_exercise_room,
    "massage_room": interiors.draw_massage_room,
    "reception": interiors.draw_reception,
    "salon": interiors.draw_salon,
    "storefront": interiors.draw_storefront,
    "car_wash": still_lifes.draw_car_wash,
    "hair_tools": still_lifes.draw_hair_tools,
    "nail_polish": still_lifes.draw_nail_polish,
    "pet_bath": still_lifes.draw_pet_bath,
    "skincare": still_lifes.draw_skincare,
    "spa_stones": still_lifes.draw_spa_stones,
    "teeth": still_lifes.draw_teeth,
}


def render_cover(scene: str, palette_name: str) -> bytes:
    palette = PALETTES[palette_name]
    canvas = create_canvas(*COVER_SIZE, palette.wall)
    DRAW_FUNCTIONS[scene](canvas.transform_axes(0, FLOOR_Y), palette)
    return canvas.to_jpeg()

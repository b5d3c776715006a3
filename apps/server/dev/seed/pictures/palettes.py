from typing import NamedTuple

CREAM = "#fff8ee"
GOLD = "#f0b84d"
WOOD = "#c98f5f"
GLASS = "#dff1f5"
STEEL = "#aeb9c7"
INK = "#2b2d42"
LEAF = "#2f7d5f"
LIGHT_LEAF = "#5aa97c"
SHADOW = "#00000018"
HIGHLIGHT = "#ffffff48"


class Palette(NamedTuple):
    wall: str
    floor: str
    accent: str
    dark: str


PALETTES = {
    "rose": Palette("#f6c3b8", "#e39a92", "#d4587a", "#7c2f4d"),
    "teak": Palette("#8a5238", "#5f3626", "#1f8a80", "#45261c"),
    "lilac": Palette("#d9c8f2", "#b9a0e3", "#e8638f", "#54398a"),
    "navy": Palette("#2c4a6b", "#1d334d", "#c9503f", "#14202f"),
    "jade": Palette("#9ed4c0", "#5fae9b", "#f08fa8", "#24564f"),
    "sky": Palette("#a9dbf5", "#7bbfe8", "#2f7fd1", "#1f4477"),
    "amber": Palette("#ffd772", "#51607a", "#2457d6", "#182a5c"),
    "peach": Palette("#fcd9bd", "#f2b48f", "#e9805f", "#8c4632"),
    "mint": Palette("#cdeadb", "#e6c9a0", "#ef7f5e", "#2a6b6a"),
}

from enum import StrEnum, auto


class Category(StrEnum):
    HAIR_SALON = auto()
    BARBER = auto()
    NAIL_SALON = auto()
    BEAUTY_CLINIC = auto()
    SPA = auto()
    MASSAGE = auto()
    CAR_CARE = auto()
    DENTAL_CLINIC = auto()
    HEALTH_CLINIC = auto()
    OTHER = auto()


# What people type when they search for a kind of store.
SEARCH_TERMS_BY_CATEGORY: dict[Category, list[str]] = {
    Category.HAIR_SALON: ["ร้านทำผม", "ร้านเสริมสวย", "ซาลอน", "hair salon"],
    Category.BARBER: ["ร้านตัดผมชาย", "บาร์เบอร์", "barber"],
    Category.NAIL_SALON: ["ร้านทำเล็บ", "nail"],
    Category.BEAUTY_CLINIC: ["คลินิกความงาม", "คลีนิค", "คลินิค", "beauty clinic"],
    Category.SPA: ["ร้านสปา", "spa"],
    Category.MASSAGE: ["ร้านนวด", "massage"],
    Category.CAR_CARE: ["ร้านล้างรถ", "คาร์แคร์", "car care", "car wash"],
    Category.DENTAL_CLINIC: ["คลินิกทำฟัน", "ร้านทำฟัน", "คลินิกทันตกรรม", "หมอฟัน", "dental"],
    Category.HEALTH_CLINIC: ["คลินิกสุขภาพ", "คลีนิค", "คลินิค", "health clinic"],
    Category.OTHER: [],
}

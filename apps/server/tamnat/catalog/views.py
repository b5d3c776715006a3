from tamnat.catalog.listing import load_catalog
from tamnat.catalog.models import Staff
from tamnat.catalog.schemas import ServiceSetup, StaffRead, StoreSetup
from tamnat.media.links import build_image_read
from tamnat.stores.models import StaffRole
from tamnat.stores.service import get_store
from tamnat.stores.views import build_branch_read, build_store_read
from tamnat.transaction import Transaction


def build_staff_read(transaction: Transaction, staff: Staff) -> StaffRead:
    photos = [build_image_read(transaction, key) for key in staff.photo_keys]
    return StaffRead(**dict(staff), photos=photos)


async def get_store_setup(transaction: Transaction, operator: StaffRole) -> StoreSetup:
    catalog = await load_catalog(transaction, await get_store(transaction, operator.store_id))
    return StoreSetup(
        role=operator.role,
        store=build_store_read(transaction, catalog.store),
        branches=[build_branch_read(branch, transaction.now) for branch in catalog.branches],
        services=[ServiceSetup.model_validate(service) for service in catalog.services],
        staff=[build_staff_read(transaction, staff) for staff in catalog.staff],
    )

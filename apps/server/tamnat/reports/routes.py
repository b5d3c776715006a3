from fastapi import APIRouter

from tamnat.media.models import MediaPurpose
from tamnat.media.schemas import FileRead
from tamnat.media.service import save_media
from tamnat.reports import export, sales, wallet_statement
from tamnat.reports.schemas import Overview, ReportParams, SalesBreakdown, WalletStatement
from tamnat.schemas import FromQuery
from tamnat.stores.access import Owner
from tamnat.transaction import RequestTransaction

router = APIRouter(prefix="/stores/{store_id}/reports", tags=["reports"])


@router.get("/overview")
async def get_overview(
    transaction: RequestTransaction, owner: Owner, params: FromQuery[ReportParams]
) -> Overview:
    return await sales.get_overview(transaction, owner.store_id, params)


@router.get("/sales")
async def get_sales_breakdown(
    transaction: RequestTransaction, owner: Owner, params: FromQuery[ReportParams]
) -> SalesBreakdown:
    return await sales.get_breakdown(transaction, owner.store_id, params)


@router.get("/wallet-statement")
async def get_wallet_statement(
    transaction: RequestTransaction, owner: Owner, params: FromQuery[ReportParams]
) -> WalletStatement:
    return await wallet_statement.get_wallet_statement(transaction, owner.store_id, params)


@router.post("/exports", status_code=201)
async def create_export(
    transaction: RequestTransaction, owner: Owner, body: ReportParams
) -> FileRead:
    file = await export.export_period(transaction, owner.store_id, body)
    return await save_media(
        transaction, file, uploader_id=owner.user_id, purpose=MediaPurpose.DOWNLOAD
    )

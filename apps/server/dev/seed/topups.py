from dataclasses import dataclass, field
from datetime import datetime
from uuid import uuid4

from dev.seed.pictures.documents import render_slip
from dev.seed.stores import SeededStore
from dev.seed.timeline import MINUTE, Timeline
from dev.seed.uploads import upload_file
from tamnat.accounts.models import User
from tamnat.media.models import MediaPurpose
from tamnat.topups import review, submission
from tamnat.topups.schemas import TopupCreate
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntry


@dataclass
class TopupPlan:
    store: SeededStore
    customer: User
    amount_baht: int
    entry: WalletEntry = field(init=False)

    def schedule_approval(self, timeline: Timeline, submitted_at: datetime) -> None:
        timeline.add_event(submitted_at, self.submit_topup)
        timeline.add_event(submitted_at + 7 * MINUTE, self.approve_topup)

    async def submit_topup(self, transaction: Transaction, *, is_blurred: bool = False) -> None:
        slip = render_slip(self.amount_baht, transaction.now - MINUTE, is_blurred=is_blurred)
        slip_key = await upload_file(transaction, self.customer.id, slip, MediaPurpose.SLIP)
        body = TopupCreate(request_id=uuid4(), amount_baht=self.amount_baht, slip_key=slip_key)
        self.entry = await submission.submit_topup(transaction, self.customer, self.store.id, body)

    async def approve_topup(self, transaction: Transaction) -> None:
        await review.approve_topup(transaction, self.store.operator, self.entry)

    async def reject_topup(self, transaction: Transaction) -> None:
        await review.reject_topup(transaction, self.store.operator, self.entry, "รูปสลิปไม่ชัด")

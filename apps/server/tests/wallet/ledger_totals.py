from sqlalchemy import text

# retained_satang is wallet money that paid a receipt, was forfeited, or is held by a booking.
TOTALS_QUERY = text("""
    SELECT
        points,
        level,
        (SELECT sum(delta) FROM points_entries WHERE store_id = :store_id) AS ledger_points,
        (
            SELECT coalesce(sum(balance_satang), 0) FROM wallets WHERE store_id = :store_id
        ) AS balance_satang,
        (
            SELECT coalesce(sum(amount_satang), 0) FROM wallet_entries
            WHERE store_id = :store_id AND status IN ('approved', 'done')
        ) AS wallet_ledger_satang,
        (
            SELECT coalesce(sum(CASE status
                WHEN 'completed' THEN paid_satang - counter_satang
                WHEN 'cancelled' THEN forfeited_satang
                WHEN 'confirmed' THEN bookings.deposit_satang + bookings.prepaid_satang
            END), 0)
            FROM bookings LEFT JOIN receipts ON booking_id = id
            WHERE bookings.store_id = :store_id
        ) AS retained_satang
    FROM memberships WHERE store_id = :store_id
""")


async def get_ledger_totals(context, store_id):
    """Reads the stored totals of a store that has one member."""
    async with context.engine.connect() as connection:
        return (await connection.execute(TOTALS_QUERY, {"store_id": store_id})).one()

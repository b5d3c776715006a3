"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("ip_address", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email"), "email_codes", ["email"], unique=False)
    op.create_index(op.f("ix_email_codes_ip_address"), "email_codes", ["ip_address"], unique=False)
    op.create_table(
        "line_authorizations",
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("nonce", sa.String(), nullable=False),
        sa.Column("code_challenge", sa.String(), nullable=False),
        sa.Column("return_url", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_line_authorizations")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.String(), nullable=True),
        sa.Column("line_id", sa.String(), nullable=True),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("locale", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "photo",
                "slip",
                "chat",
                "download",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("mime", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_expires_at"), "media", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_media_uploader_id_created_at"),
        "media",
        ["uploader_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reminders", sa.Boolean(), nullable=False),
        sa.Column("queue", sa.Boolean(), nullable=False),
        sa.Column("promos", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "queue",
                "booking",
                "waitlist",
                "wallet",
                "membership",
                "promotion",
                "review_reply",
                "store_booking",
                "store_topup",
                "store_review",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("subject", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("mentioned_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["mentioned_user_id"], ["users.id"], name=op.f("fk_notifications_mentioned_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_mentioned_user_id"),
        "notifications",
        ["mentioned_user_id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "hair_salon",
                "barber",
                "nail_salon",
                "beauty_clinic",
                "spa",
                "massage",
                "car_care",
                "dental_clinic",
                "health_clinic",
                "other",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deposit_baht", sa.Integer(), nullable=False),
        sa.Column("bank_code", sa.String(), nullable=True),
        sa.Column("bank_account_number", sa.String(), nullable=True),
        sa.Column("bank_account_name", sa.String(), nullable=True),
        sa.Column("promptpay_id", sa.String(), nullable=True),
        sa.Column("earn_points", sa.Integer(), nullable=False),
        sa.Column("earn_baht", sa.Integer(), nullable=False),
        sa.Column("gold_threshold_baht", sa.Integer(), nullable=False),
        sa.Column("platinum_threshold_baht", sa.Integer(), nullable=False),
        sa.Column("star_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("rating_average", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stores_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(op.f("ix_stores_owner_id"), "stores", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_stores_rating_average_id"), "stores", ["rating_average", "id"], unique=False
    )
    op.create_table(
        "branches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("hours", postgresql.JSONB(), nullable=False),
        sa.Column("closed_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unit_vector", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("name_search_text", sa.String(), nullable=False),
        sa.Column("service_search_text", sa.String(), nullable=False),
        sa.Column("price_from_baht", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_branches_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
    )
    op.create_index(
        "ix_branches_location",
        "branches",
        [sa.literal_column("cube(unit_vector)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_branches_search_text",
        "branches",
        ["name_search_text", "service_search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name_search_text": "gin_trgm_ops", "service_search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_branches_store_id"), "branches", ["store_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "last_side",
            sa.Enum("customer", "store", name="chatside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "last_kind",
            sa.Enum("text", "image", "file", name="messagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_text", sa.String(), nullable=True),
        sa.Column("customer_unread_count", sa.Integer(), nullable=False),
        sa.Column("store_unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_conversations_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_conversations_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "customer_id", "store_id", name=op.f("uq_conversations_customer_id_store_id")
        ),
    )
    op.create_index(
        op.f("ix_conversations_store_id_last_at_id"),
        "conversations",
        ["store_id", "last_at", "id"],
        unique=False,
    )
    op.create_table(
        "favourites",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_favourites_customer_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_favourites_store_id")),
        sa.PrimaryKeyConstraint("store_id", "customer_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_customer_id"), "favourites", ["customer_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_invitations_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code", name=op.f("uq_invitations_code")),
    )
    op.create_index(op.f("ix_invitations_store_id"), "invitations", ["store_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("lifetime_spend_satang", sa.BigInteger(), nullable=False),
        sa.Column(
            "level",
            sa.Enum("silver", "gold", "platinum", name="level", native_enum=False, length=32),
            nullable=False,
        ),
        sa.CheckConstraint("points >= 0", name=op.f("ck_memberships_points_not_negative")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_memberships_customer_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_memberships_store_id")),
        sa.PrimaryKeyConstraint("store_id", "customer_id", name=op.f("pk_memberships")),
    )
    op.create_table(
        "promotions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_notified_customer_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_promotions_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promotions")),
    )
    op.create_index(
        op.f("ix_promotions_starts_at"),
        "promotions",
        ["starts_at"],
        unique=False,
        postgresql_where="sent_at IS NULL",
    )
    op.create_index(
        op.f("ix_promotions_store_id_ends_at"), "promotions", ["store_id", "ends_at"], unique=False
    )
    op.create_table(
        "rewards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "discount_baht",
                "discount_pct",
                "item",
                name="rewardkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_rewards_stock_not_negative")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_rewards_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rewards")),
    )
    op.create_index(op.f("ix_rewards_store_id"), "rewards", ["store_id"], unique=False)
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("price_baht", sa.Integer(), nullable=False),
        sa.Column("is_starting_price", sa.Boolean(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_services_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(op.f("ix_services_store_id"), "services", ["store_id"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.String(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "staff_roles",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_staff_roles_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_roles_user_id")),
        sa.PrimaryKeyConstraint("store_id", "user_id", name=op.f("pk_staff_roles")),
    )
    op.create_index(op.f("ix_staff_roles_user_id"), "staff_roles", ["user_id"], unique=False)
    op.create_table(
        "store_customers",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_store_customers_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_store_customers_store_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "customer_id", name=op.f("pk_store_customers")),
    )
    op.create_index(
        op.f("ix_store_customers_customer_id"), "store_customers", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_store_customers_store_id_last_active_at_customer_id"),
        "store_customers",
        ["store_id", "last_active_at", "customer_id"],
        unique=False,
    )
    op.create_table(
        "topup_tiers",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("min_baht", sa.Integer(), nullable=False),
        sa.Column("bonus_pct", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_topup_tiers_store_id")),
        sa.PrimaryKeyConstraint("store_id", "min_baht", name=op.f("pk_topup_tiers")),
    )
    op.create_table(
        "wallets",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("balance_satang", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("balance_satang >= 0", name=op.f("ck_wallets_balance_not_negative")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_wallets_customer_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_wallets_store_id")),
        sa.PrimaryKeyConstraint("store_id", "customer_id", name=op.f("pk_wallets")),
    )
    op.create_index(op.f("ix_wallets_customer_id"), "wallets", ["customer_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("customer", "store", name="chatside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=True),
        sa.Column("file_key", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["file_key"], ["media.key"], name=op.f("fk_messages_file_key")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id", "request_id", name=op.f("uq_messages_sender_id_request_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_id"), "messages", ["conversation_id", "id"], unique=False
    )
    op.create_index(op.f("ix_messages_file_key"), "messages", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_messages_sender_id_sent_at"), "messages", ["sender_id", "sent_at"], unique=False
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["conversation_id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_table(
        "staff",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("service_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("working_weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shortest_service_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_staff_branch_id")),
        sa.ForeignKeyConstraint(
            ["shortest_service_id"], ["services.id"], name=op.f("fk_staff_shortest_service_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff")),
    )
    op.create_index(op.f("ix_staff_branch_id"), "staff", ["branch_id"], unique=False)
    op.create_table(
        "vouchers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("reward_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "discount_baht",
                "discount_pct",
                "item",
                name="rewardkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_vouchers_customer_id")
        ),
        sa.ForeignKeyConstraint(["reward_id"], ["rewards.id"], name=op.f("fk_vouchers_reward_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_vouchers_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vouchers")),
        sa.UniqueConstraint(
            "customer_id",
            "store_id",
            "request_id",
            name=op.f("uq_vouchers_customer_id_store_id_request_id"),
        ),
        sa.UniqueConstraint("store_id", "code", name=op.f("uq_vouchers_store_id_code")),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_deposit",
                "confirmed",
                "waiting",
                "called",
                "completed",
                "cancelled",
                "no_show",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("app", "phone", "walk_in", name="bookingsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.String(), nullable=True),
        sa.Column("guest_phone", sa.String(), nullable=True),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("service_name", sa.String(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("is_any_staff", sa.Boolean(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blocked_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no_show_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("price_satang", sa.Integer(), nullable=False),
        sa.Column("is_starting_price", sa.Boolean(), nullable=False),
        sa.Column("voucher_id", sa.Uuid(), nullable=True),
        sa.Column("discount_satang", sa.Integer(), nullable=False),
        sa.Column("deposit_satang", sa.Integer(), nullable=False),
        sa.Column("is_deposit_paid", sa.Boolean(), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("prepaid_satang", sa.Integer(), nullable=False),
        sa.Column("refunded_satang", sa.Integer(), nullable=False),
        sa.Column("forfeited_satang", sa.Integer(), nullable=False),
        sa.Column("is_moved_by_store", sa.Boolean(), nullable=False),
        sa.Column("queue_no", sa.Integer(), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("called_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_cause",
            sa.Enum(
                "customer",
                "store",
                "hold_expired",
                name="cancellationcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cancellation_reason", sa.String(), nullable=True),
        sa.Column("review_stars", sa.Integer(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("staff_id"), "="),
            (sa.text("tstzrange(start, blocked_end)"), "&&"),
            where=sa.text("status IN ('pending_deposit', 'confirmed', 'waiting', 'called')"),
            using="gist",
            name="ex_bookings_staff_overlap",
        ),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_bookings_branch_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_bookings_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_bookings_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_bookings_service_id")
        ),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_bookings_staff_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_bookings_store_id")),
        sa.ForeignKeyConstraint(
            ["voucher_id"], ["vouchers.id"], name=op.f("fk_bookings_voucher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint(
            "branch_id",
            "business_date",
            "queue_no",
            name=op.f("uq_bookings_branch_id_business_date_queue_no"),
        ),
        sa.UniqueConstraint(
            "created_by_id", "request_id", name=op.f("uq_bookings_created_by_id_request_id")
        ),
        sa.UniqueConstraint("voucher_id", name=op.f("uq_bookings_voucher_id")),
    )
    op.create_index(
        "ix_bookings_active",
        "bookings",
        ["branch_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("status IN ('pending_deposit', 'confirmed', 'waiting', 'called')"),
    )
    op.create_index(
        op.f("ix_bookings_customer_id_start"), "bookings", ["customer_id", "start"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_hold_expires_at"),
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where="status = 'pending_deposit'",
    )
    op.create_index(
        op.f("ix_bookings_next_reminder_at"),
        "bookings",
        ["next_reminder_at"],
        unique=False,
        postgresql_where="status = 'confirmed'",
    )
    op.create_index(
        op.f("ix_bookings_no_show_deadline"),
        "bookings",
        ["no_show_deadline"],
        unique=False,
        postgresql_where="status = 'confirmed'",
    )
    op.create_index(
        "ix_bookings_one_hold",
        "bookings",
        ["store_id", "customer_id"],
        unique=True,
        postgresql_where="status = 'pending_deposit'",
    )
    op.create_index(
        op.f("ix_bookings_staff_id_start"),
        "bookings",
        ["staff_id", "start"],
        unique=False,
        postgresql_include=["blocked_end", "id", "end", "service_id", "business_date"],
        postgresql_where=sa.text("status IN ('pending_deposit', 'confirmed', 'waiting', 'called')"),
    )
    op.create_index(
        op.f("ix_bookings_store_id_business_date"),
        "bookings",
        ["store_id", "business_date"],
        unique=False,
        postgresql_include=[
            "branch_id",
            "status",
            "cancellation_cause",
            "forfeited_satang",
            "staff_id",
            "duration_min",
        ],
    )
    op.create_index(
        op.f("ix_bookings_store_id_customer_id_status"),
        "bookings",
        ["store_id", "customer_id", "status"],
        unique=False,
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_time_off_start_before_end")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_time_off_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(op.f("ix_time_off_staff_id_end"), "time_off", ["staff_id", "end"], unique=False)
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_waitlist_entries_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_waitlist_entries_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_waitlist_entries_service_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff.id"], name=op.f("fk_waitlist_entries_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "branch_id",
            "business_date",
            "customer_id",
            "service_id",
            "staff_id",
            name="uq_waitlist_entries_choice",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_customer_id"), "waitlist_entries", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_waitlist_entries_next_check_at"),
        "waitlist_entries",
        ["next_check_at"],
        unique=False,
    )
    op.create_table(
        "points_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.BigInteger(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("earn", "redeem", "adjust", name="pointsreason", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_points_entries_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_points_entries_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_points_entries_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_points_entries_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_entries")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_points_entries_booking_id")),
        sa.UniqueConstraint(
            "request_id",
            "store_id",
            "customer_id",
            name=op.f("uq_points_entries_request_id_store_id_customer_id"),
        ),
    )
    op.create_index(
        op.f("ix_points_entries_customer_id_store_id_id"),
        "points_entries",
        ["customer_id", "store_id", "id"],
        unique=False,
    )
    op.create_table(
        "receipts",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("final_price_satang", sa.Integer(), nullable=False),
        sa.Column("price_reason", sa.String(), nullable=True),
        sa.Column("discount_satang", sa.Integer(), nullable=False),
        sa.Column("paid_satang", sa.Integer(), nullable=False),
        sa.Column("deposit_satang", sa.Integer(), nullable=False),
        sa.Column("prepaid_satang", sa.Integer(), nullable=False),
        sa.Column("wallet_satang", sa.Integer(), nullable=False),
        sa.Column("counter_satang", sa.Integer(), nullable=False),
        sa.Column(
            "counter_method",
            sa.Enum("cash", "transfer", "card", name="countermethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("overpaid_satang", sa.Integer(), nullable=False),
        sa.Column("earned_points", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_receipts_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_receipts_operator_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_receipts")),
    )
    op.create_index(
        op.f("ix_receipts_store_id_business_date"),
        "receipts",
        ["store_id", "business_date"],
        unique=False,
        postgresql_include=[
            "branch_id",
            "service_id",
            "staff_id",
            "paid_satang",
            "discount_satang",
            "counter_satang",
            "counter_method",
        ],
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("service_name", sa.String(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reply", sa.String(), nullable=True),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_in_range")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reviews_booking_id")
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_reviews_customer_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_reviews_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_reviews_booking_id")),
    )
    op.create_index(
        op.f("ix_reviews_store_id_created_at_id"),
        "reviews",
        ["store_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "wallet_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "payment",
                "deposit",
                "refund",
                "adjustment",
                "payout",
                name="walletentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "done",
                name="walletentrystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_satang", sa.BigInteger(), nullable=False),
        sa.Column("bonus_satang", sa.Integer(), nullable=False),
        sa.Column("transferred_satang", sa.BigInteger(), nullable=True),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("slip_key", sa.Uuid(), nullable=True),
        sa.Column("slip_hash", sa.String(), nullable=True),
        sa.Column("slip_reference", sa.String(), nullable=True),
        sa.Column("reject_reason", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_wallet_entries_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_wallet_entries_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_wallet_entries_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["slip_key"],
            ["media.key"],
            name=op.f("fk_wallet_entries_slip_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_wallet_entries_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_entries")),
        sa.UniqueConstraint(
            "request_id",
            "store_id",
            "customer_id",
            name=op.f("uq_wallet_entries_request_id_store_id_customer_id"),
        ),
    )
    op.create_index(
        op.f("ix_wallet_entries_customer_id"), "wallet_entries", ["customer_id"], unique=False
    )
    op.create_index(
        "ix_wallet_entries_reviewed",
        "wallet_entries",
        ["store_id", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('approved', 'rejected')"),
    )
    op.create_index(
        op.f("ix_wallet_entries_slip_key"), "wallet_entries", ["slip_key"], unique=False
    )
    op.create_index(
        op.f("ix_wallet_entries_store_id_customer_id_id"),
        "wallet_entries",
        ["store_id", "customer_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_wallet_entries_store_id_settled_at"),
        "wallet_entries",
        ["store_id", "settled_at"],
        unique=False,
        postgresql_include=["type", "amount_satang", "bonus_satang"],
    )
    op.create_index(
        op.f("ix_wallet_entries_store_id_slip_hash"),
        "wallet_entries",
        ["store_id", "slip_hash"],
        unique=True,
        postgresql_where="status <> 'rejected'",
    )
    op.create_index(
        op.f("ix_wallet_entries_store_id_slip_reference"),
        "wallet_entries",
        ["store_id", "slip_reference"],
        unique=True,
        postgresql_where="status <> 'rejected'",
    )
    op.create_index(
        op.f("ix_wallet_entries_store_id_status_id"),
        "wallet_entries",
        ["store_id", "status", "id"],
        unique=False,
    )

"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
    )
    op.create_index(
        "uq_accounts_email", "accounts", [sa.literal_column("lower(email)")], unique=True
    )
    op.create_table(
        "auth_throttles",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_auth_throttles")),
    )
    op.create_index(
        op.f("ix_auth_throttles_attempted_at"), "auth_throttles", ["attempted_at"], unique=False
    )
    op.create_table(
        "brands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(name)",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
        info={"topic": "brands"},
    )
    op.create_index("uq_brands_name", "brands", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "dealer_balances",
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("unpaid_balance", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("dealer_id", name=op.f("pk_dealer_balances")),
    )
    op.create_table(
        "dealer_month_sales",
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("sales_total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("month", "dealer_id", name=op.f("pk_dealer_month_sales")),
    )
    op.create_table(
        "due_date_balances",
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("invoice_count", sa.Integer(), nullable=False),
        sa.Column("unpaid_balance", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("due_date", name=op.f("pk_due_date_balances")),
    )
    op.create_table(
        "number_counters",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_value", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_number_counters")),
    )
    op.create_table(
        "product_month_sales",
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("sales_total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("month", "product_id", name=op.f("pk_product_month_sales")),
    )
    op.create_table(
        "admins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["auth_uid"], ["accounts.id"], name=op.f("fk_admins_auth_uid")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admins")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_admins_auth_uid")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "dealers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("credit_limit", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("sales_target_monthly", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(name || chr(10) || code)",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("code ~ '^[A-Z0-9]{3,12}$'", name=op.f("ck_dealers_code")),
        sa.CheckConstraint("status IN ('active', 'suspended')", name=op.f("ck_dealers_status")),
        sa.CheckConstraint(
            "credit_limit >= 0 AND sales_target_monthly >= 0", name=op.f("ck_dealers_amounts")
        ),
        sa.ForeignKeyConstraint(["auth_uid"], ["accounts.id"], name=op.f("fk_dealers_auth_uid")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dealers")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_dealers_auth_uid")),
        sa.UniqueConstraint("code", name=op.f("uq_dealers_code")),
        info={"topic": "dealers"},
    )
    op.create_index(
        op.f("ix_dealers_search_text_id"), "dealers", ["search_text", "id"], unique=False
    )
    op.create_index(
        "ix_dealers_search_text_trigram",
        "dealers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "password_resets",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_delivery_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivery_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("code_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_password_resets_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(name || chr(10) || sku)",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "unit_price >= 0 AND tax_rate_pct BETWEEN 0 AND 100", name=op.f("ck_products_price")
        ),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_products_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        info={"topic": "products"},
    )
    op.create_index(op.f("ix_products_brand_id"), "products", ["brand_id"], unique=False)
    op.create_index(op.f("ix_products_category"), "products", ["category"], unique=False)
    op.create_index(
        op.f("ix_products_search_text_id"), "products", ["search_text", "id"], unique=False
    )
    op.create_index(
        "ix_products_search_text_trigram",
        "products",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index("uq_products_sku", "products", [sa.literal_column("lower(sku)")], unique=True)
    op.create_table(
        "activity_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("field_changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admins.id"], name=op.f("fk_activity_events_admin_id")
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealers.id"], name=op.f("fk_activity_events_dealer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_events")),
        info={"topic": "activity"},
    )
    op.create_index(
        op.f("ix_activity_events_created_at_id"),
        "activity_events",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_events_dealer_id_created_at_id"),
        "activity_events",
        ["dealer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_events_kind_created_at_id"),
        "activity_events",
        ["kind", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(name || chr(10) || regexp_replace(phone, '[^0-9]', '', 'g') || chr(10) || coalesce(email, ''))",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_customers_dealer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        info={"topic": "customers"},
    )
    op.create_index(
        op.f("ix_customers_dealer_id_search_text_id"),
        "customers",
        ["dealer_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customers_search_text_id"), "customers", ["search_text", "id"], unique=False
    )
    op.create_index(
        "ix_customers_search_text_trigram",
        "customers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "idempotency_records",
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admins.id"], name=op.f("fk_idempotency_records_admin_id")
        ),
        sa.PrimaryKeyConstraint("admin_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_expires_at"),
        "idempotency_records",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "inventory_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty_on_hand", sa.Integer(), nullable=False),
        sa.Column("reorder_level", sa.Integer(), nullable=False),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "qty_on_hand >= 0 AND reorder_level >= 0", name=op.f("ck_inventory_items_quantities")
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealers.id"], name=op.f("fk_inventory_items_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_inventory_items_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inventory_items")),
        sa.UniqueConstraint(
            "dealer_id", "product_id", name=op.f("uq_inventory_items_dealer_id_product_id")
        ),
        info={"topic": "inventory"},
    )
    op.create_index(
        "ix_inventory_items_low_stock",
        "inventory_items",
        ["product_id", "dealer_id"],
        unique=False,
        postgresql_where=sa.text("qty_on_hand <= reorder_level"),
    )
    op.create_index(
        op.f("ix_inventory_items_product_id"), "inventory_items", ["product_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("audience", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("dealer_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(title || chr(10) || body)",
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "audience IN ('all', 'region', 'selected')", name=op.f("ck_notifications_audience")
        ),
        sa.CheckConstraint(
            "status IN ('scheduled', 'sent', 'cancelled', 'failed')",
            name=op.f("ck_notifications_status"),
        ),
        sa.ForeignKeyConstraint(["sent_by"], ["admins.id"], name=op.f("fk_notifications_sent_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        info={"topic": "notifications"},
    )
    op.create_index(
        op.f("ix_notifications_created_at_id"), "notifications", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_scheduled_at"),
        "notifications",
        ["scheduled_at"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_table(
        "notification_recipients",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealers.id"], name=op.f("fk_notification_recipients_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_recipients_notification_id"),
        ),
        sa.PrimaryKeyConstraint(
            "notification_id", "dealer_id", name=op.f("pk_notification_recipients")
        ),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "number", sa.Text(), server_default=sa.text("next_order_number()"), nullable=False
        ),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("booking_date", sa.Date(), nullable=True),
        sa.Column("fulfilled_on", sa.Date(), nullable=True),
        sa.Column("subtotal", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("tax_total", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(number)",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'fulfilled') = (fulfilled_on IS NOT NULL)",
            name=op.f("ck_orders_fulfilled_on"),
        ),
        sa.CheckConstraint(
            "(type = 'booking') = (booking_date IS NOT NULL)", name=op.f("ck_orders_booking_date")
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'confirmed', 'fulfilled', 'cancelled')",
            name=op.f("ck_orders_status"),
        ),
        sa.CheckConstraint("type IN ('order', 'booking')", name=op.f("ck_orders_type")),
        sa.CheckConstraint("total = subtotal + tax_total", name=op.f("ck_orders_total")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_orders_customer_id")
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_orders_dealer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
        info={"topic": "orders"},
    )
    op.create_index(
        op.f("ix_orders_booking_date_id"),
        "orders",
        ["booking_date", "id"],
        unique=False,
        postgresql_where=sa.text("booking_date IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_created_at_id"), "orders", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_customer_id_created_at_id"),
        "orders",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_dealer_id_created_at_id"),
        "orders",
        ["dealer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_dealer_id_fulfilled_on_id"),
        "orders",
        ["dealer_id", "fulfilled_on", "id"],
        unique=False,
        postgresql_include=["subtotal", "total"],
        postgresql_where=sa.text("fulfilled_on IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_fulfilled_on_id"),
        "orders",
        ["fulfilled_on", "id"],
        unique=False,
        postgresql_include=["dealer_id", "subtotal", "total"],
        postgresql_where=sa.text("fulfilled_on IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_open_by_booking_date",
        "orders",
        ["booking_date", "id"],
        unique=False,
        postgresql_include=["type", "status"],
        postgresql_where=sa.text("status IN ('pending', 'confirmed')"),
    )
    op.create_index(
        "ix_orders_open_by_created_at",
        "orders",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('pending', 'confirmed')"),
    )
    op.create_index(
        "ix_orders_search_text_trigram",
        "orders",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_orders_status_created_at_id"),
        "orders",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_type_created_at_id"), "orders", ["type", "created_at", "id"], unique=False
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("external_number", sa.Text(), nullable=True),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("paid_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(coalesce(number, external_number, ''))",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('draft', 'issued', 'partially_paid', 'paid', 'void')",
            name=op.f("ck_invoices_status"),
        ),
        sa.CheckConstraint(
            "paid_amount BETWEEN 0 AND amount", name=op.f("ck_invoices_paid_amount")
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_invoices_dealer_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_invoices_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "dealer_id", "external_number", name=op.f("uq_invoices_dealer_id_external_number")
        ),
        sa.UniqueConstraint("number", name=op.f("uq_invoices_number")),
        sa.UniqueConstraint("order_id", name=op.f("uq_invoices_order_id")),
        info={"topic": "invoices"},
    )
    op.create_index(
        op.f("ix_invoices_dealer_id_issue_date_id"),
        "invoices",
        ["dealer_id", "issue_date", "id"],
        unique=False,
        postgresql_include=["status", "amount"],
    )
    op.create_index(op.f("ix_invoices_due_date_id"), "invoices", ["due_date", "id"], unique=False)
    op.create_index(
        op.f("ix_invoices_issue_date_id"), "invoices", ["issue_date", "id"], unique=False
    )
    op.create_index(
        "ix_invoices_receivables",
        "invoices",
        ["issue_date", "updated_at"],
        unique=False,
        postgresql_include=["id", "dealer_id", "due_date"],
    )
    op.create_index(
        "ix_invoices_search_text_trigram",
        "invoices",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_invoices_status_issue_date_id"),
        "invoices",
        ["status", "issue_date", "id"],
        unique=False,
    )
    op.create_index(
        "ix_invoices_unpaid_by_dealer",
        "invoices",
        ["dealer_id", "due_date"],
        unique=False,
        postgresql_include=["issue_date", "amount", "paid_amount"],
        postgresql_where=sa.text("status IN ('issued', 'partially_paid')"),
    )
    op.create_index(
        "ix_invoices_unpaid_by_due_date",
        "invoices",
        ["due_date", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('issued', 'partially_paid')"),
    )
    op.create_index(
        "ix_invoices_unpaid_by_issue_date",
        "invoices",
        ["issue_date", "id", "due_date"],
        unique=False,
        postgresql_include=["dealer_id", "amount", "paid_amount"],
        postgresql_where=sa.text("status IN ('issued', 'partially_paid')"),
    )
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("fulfilled_on", sa.Date(), nullable=True),
        sa.CheckConstraint("qty > 0", name=op.f("ck_order_lines_qty")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
        sa.UniqueConstraint(
            "order_id", "product_id", name=op.f("uq_order_lines_order_id_product_id")
        ),
    )
    op.create_index(
        "ix_order_lines_sales",
        "order_lines",
        ["fulfilled_on"],
        unique=False,
        postgresql_include=["product_id", "qty", "unit_price", "line_total"],
        postgresql_where=sa.text("fulfilled_on IS NOT NULL"),
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inventory_item_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("previous_moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column("qty_after", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("counterpart_dealer_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(reason = 'sale') = (order_id IS NOT NULL)", name=op.f("ck_stock_movements_sale_order")
        ),
        sa.CheckConstraint(
            "reason IN ('restock', 'sale', 'correction', 'damage', 'transfer')",
            name=op.f("ck_stock_movements_reason"),
        ),
        sa.CheckConstraint("delta <> 0", name=op.f("ck_stock_movements_delta")),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admins.id"], name=op.f("fk_stock_movements_admin_id")
        ),
        sa.ForeignKeyConstraint(
            ["counterpart_dealer_id"],
            ["dealers.id"],
            name=op.f("fk_stock_movements_counterpart_dealer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["inventory_item_id"],
            ["inventory_items.id"],
            name=op.f("fk_stock_movements_inventory_item_id"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_stock_movements_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
    )
    op.create_index(
        op.f("ix_stock_movements_inventory_item_id_id"),
        "stock_movements",
        ["inventory_item_id", "id"],
        unique=False,
    )
    op.create_index(
        "ix_stock_movements_valuation",
        "stock_movements",
        ["created_at", "previous_moved_at", "dealer_id"],
        unique=False,
        postgresql_include=["product_id", "qty_after", "delta"],
        postgresql_where=sa.text("previous_moved_at IS NOT NULL"),
    )
    op.create_table(
        "invoice_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_invoice_lines_invoice_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_lines")),
    )
    op.create_index(
        op.f("ix_invoice_lines_invoice_id"), "invoice_lines", ["invoice_id"], unique=False
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_number", sa.Text(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("reversed_payment_id", sa.Uuid(), nullable=True),
        sa.Column("reversal_reason", sa.Text(), nullable=True),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_search_text(invoice_number || chr(10) || coalesce(reference, ''))",
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "method IN ('cash', 'bank_transfer', 'cheque', 'other')",
            name=op.f("ck_payments_method"),
        ),
        sa.CheckConstraint(
            "amount <> 0 AND (amount < 0) = (reversed_payment_id IS NOT NULL)",
            name=op.f("ck_payments_amount"),
        ),
        sa.ForeignKeyConstraint(["admin_id"], ["admins.id"], name=op.f("fk_payments_admin_id")),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_payments_dealer_id")),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_payments_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_payment_id"], ["payments.id"], name=op.f("fk_payments_reversed_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("reversed_payment_id", name=op.f("uq_payments_reversed_payment_id")),
        info={"topic": "payments"},
    )
    op.create_index(
        op.f("ix_payments_dealer_id_paid_on_id"),
        "payments",
        ["dealer_id", "paid_on", "id"],
        unique=False,
        postgresql_include=["amount"],
    )
    op.create_index(
        op.f("ix_payments_invoice_id"),
        "payments",
        ["invoice_id"],
        unique=False,
        postgresql_include=["paid_on", "amount"],
    )
    op.create_index(op.f("ix_payments_paid_on_id"), "payments", ["paid_on", "id"], unique=False)
    op.create_index(op.f("ix_payments_receipt_id"), "payments", ["receipt_id"], unique=False)
    op.create_index(
        "ix_payments_search_text_trigram",
        "payments",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )

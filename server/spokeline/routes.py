"""Lists the routers. A route is admin-only unless its router is in PUBLIC_ROUTERS."""

from spokeline.activity.router import router as activity_router
from spokeline.auth.router import password_router, profile_router, public_router
from spokeline.billing.router import router as billing_router
from spokeline.catalog.router import router as catalog_router
from spokeline.csv_import.router import router as csv_import_router
from spokeline.customers.router import router as customers_router
from spokeline.dashboard.router import router as dashboard_router
from spokeline.dealers.router import router as dealers_router
from spokeline.events.router import router as events_router
from spokeline.health.router import router as health_router
from spokeline.inventory.router import router as inventory_router
from spokeline.notifications.router import router as notifications_router
from spokeline.orders.router import router as orders_router
from spokeline.reports.router import router as reports_router
from spokeline.search.router import router as search_router

PUBLIC_ROUTERS = [public_router, health_router]

# These run the admin check themselves, because they must not hold a connection while they wait.
SELF_AUTHENTICATING_ROUTERS = [password_router, events_router]

# FastAPI tries every route in order, so the busiest routers come first.
ADMIN_ROUTERS = [
    dashboard_router,
    search_router,
    orders_router,
    inventory_router,
    customers_router,
    dealers_router,
    billing_router,
    catalog_router,
    activity_router,
    reports_router,
    notifications_router,
    profile_router,
    csv_import_router,
]

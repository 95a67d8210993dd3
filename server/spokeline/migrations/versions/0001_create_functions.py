"""Create the extensions and the functions that columns depend on"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # Standard-SQL bodies bind their names at creation, so a restore needs no search_path.
    op.execute("""
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent'::regdictionary, normalize(value)))
    """)
    # Wildcards are escaped after normalization, because unaccent maps full-width ％ to %.
    op.execute(r"""
        CREATE FUNCTION build_search_pattern(query text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN '%' || regexp_replace(normalize_search_text(query), '([\\%_])', '\\\1', 'g') || '%'
    """)
    op.execute("CREATE SEQUENCE order_numbers")
    op.execute("""
        CREATE FUNCTION next_order_number() RETURNS text
        LANGUAGE sql
        RETURN 'ORD-' || to_char(nextval('order_numbers'), 'FM999999000000')
    """)

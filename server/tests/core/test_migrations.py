from alembic import command

from spokeline.migrations.upgrade import build_alembic_config


def test_models_match_the_migrations(settings):
    messages = []
    config = build_alembic_config(settings.database_url)
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]

from alembic import command
from alembic.script import ScriptDirectory

from spokeline.migrations.revisions import get_head_revision
from spokeline.migrations.upgrade import build_alembic_config


def test_models_match_the_migrations(settings):
    messages = []
    config = build_alembic_config(settings.database_url)
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_head_revision_from_file_names_equals_that_of_alembic():
    scripts = ScriptDirectory.from_config(build_alembic_config(""))

    assert get_head_revision() == scripts.get_current_head()

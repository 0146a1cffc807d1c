"""Files that are generated from the source, or built from it."""

from pathlib import Path
from zipfile import ZipFile

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from hatchling.build import build_wheel
from sqlalchemy import inspect

from dev.export_openapi import OPENAPI_PATH, render_openapi
from roomcue.database import Base
from roomcue.migrations import apply_migrations, build_alembic_config, create_migration_engine

SERVER_DIRECTORY = Path(__file__).parents[2]


def test_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text() == render_openapi()

    assert is_current, "openapi.json is stale: run `python -m dev.export_openapi`"


def test_every_model_change_has_a_migration(database_url):
    with create_migration_engine(database_url).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == [], "run `alembic revision --autogenerate`"


def test_downgrade_removes_every_table(empty_database_url):
    apply_migrations(empty_database_url)

    command.downgrade(build_alembic_config(empty_database_url), "base")

    inspector = inspect(create_migration_engine(empty_database_url))
    assert inspector.get_table_names() == ["alembic_version"]


def test_wheel_contains_whole_package_and_nothing_else(tmp_path, monkeypatch):
    monkeypatch.chdir(SERVER_DIRECTORY)

    with ZipFile(tmp_path / build_wheel(str(tmp_path))) as wheel:
        names = {name for name in wheel.namelist() if ".dist-info/" not in name}

    paths = [path for path in Path("roomcue").rglob("*.*") if "__pycache__" not in path.parts]
    assert names == {path.as_posix() for path in paths}
    assert {"roomcue/migrations/env.py", "roomcue/mail/templates/code.html"} <= names

from pathlib import Path

import click
from flask.cli import AppGroup

from dawr_server.mushaf.export import build_export_files

mushaf_cli = AppGroup("mushaf", help="Work with the Mushaf's pages.")


@mushaf_cli.command("export")
@click.argument("app_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def export_mushaf(app_directory: Path) -> None:
    """Write the pages, the indexes and the font into the app at APP_DIRECTORY."""
    export_files = build_export_files()
    for relative_path, content in export_files.items():
        path = app_directory / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    click.echo(f"Wrote {len(export_files)} files under {app_directory.resolve()}.")

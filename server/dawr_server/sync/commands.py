import click
from flask.cli import AppGroup

from dawr_server.sync.positions import reset_all_epochs

sync_cli = AppGroup("sync", help="Manage sync.")


@sync_cli.command("reset-epoch")
def reset_epoch() -> None:
    """Make every device upload its data again. Run this after restoring a backup."""
    reset_all_epochs()
    click.echo("Each device will upload all of its data at its next sync.")

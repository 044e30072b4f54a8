"""The built wheel migrates and serves, without the source tree."""

import subprocess
import zipfile

import pytest

from tests.support.changes import build_change, pull_all_changes, sync_changes

pytestmark = pytest.mark.system


@pytest.fixture(scope="module")
def install_directory(pytestconfig, tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--format", "wheel", "--output", output_directory]
    subprocess.run(command, cwd=pytestconfig.rootpath, check=True)
    with zipfile.ZipFile(next(output_directory.glob("*.whl"))) as wheel:
        wheel.extractall(output_directory / "installed")
    return output_directory / "installed"


@pytest.fixture(scope="module")
def extra_environment(install_directory):
    return {"PYTHONPATH": str(install_directory)}


def test_wheel_holds_only_the_production_package(install_directory):
    package_names = [path.name for path in install_directory.iterdir() if not path.suffix]

    assert package_names == ["dawr_server"]


def test_migrations_come_from_the_wheel(deployment, install_directory):
    output = deployment.run_command("flask --app dawr_server.production db current --verbose")

    assert f"Path: {install_directory}" in output


def test_wheel_syncs_rows(device):
    sync_changes(device, [build_change("settings")])

    assert pull_all_changes(device) == [build_change("settings")]


def test_wheel_serves_mushaf_pages(deployment):
    assert deployment.client.get("/pages/604").json()["verses"][0]["verseKey"] == "112:1"

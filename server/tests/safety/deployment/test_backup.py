"""Runs the backup and restore commands of docs/deployment.md."""

import subprocess

from tests.safety.deployment.operator_tasks import onboard_provider
from tests.safety.deployment.processes import find_postgres_program
from tests.support.api_client import ApiClient
from tests.support.bodies import PDF_CONTENT
from tests.support.factory import create_assignment


def copy_through_backup(source, target, backup_directory):
    dump_path = backup_directory / "database.dump"
    archive_path = backup_directory / "uploads.tar"
    pg_dump, pg_restore = map(find_postgres_program, ("pg_dump", "pg_restore"))
    restore_options = ["--no-owner", "--single-transaction", f"--dbname={target.database_url}"]
    target.upload_directory.mkdir()
    for command in (
        [pg_dump, "--format=custom", f"--file={dump_path}", source.database_url],
        ["tar", "-cf", archive_path, "-C", source.upload_directory, "."],
        [pg_restore, *restore_options, dump_path],
        ["tar", "-xf", archive_path, "-C", target.upload_directory],
    ):
        subprocess.run(command, check=True)


def test_restored_backup_serves_the_same_records_and_documents(
    installation, create_installation, executable, backends, staff, tmp_path
):
    provider = onboard_provider(installation, backends.smtp, staff, "backup-driver@example.com")
    trip = create_assignment(staff, provider, "completed", patientEmail=None)
    [document] = staff.get(f"/staff/providers/{provider.id}")["documents"]
    restored = create_installation(executable, "restored")

    copy_through_backup(installation, restored, tmp_path)
    restored.api.start()

    restored_staff = ApiClient(restored.http_client, staff.access_token)
    assert restored_staff.get(f"/staff/appointments/{trip['id']}") == trip
    assert restored_staff.request("GET", f"/staff/documents/{document['id']}").content == (
        PDF_CONTENT
    )

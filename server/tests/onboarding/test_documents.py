import pytest

from tests.support.api_client import expect_refusal
from tests.support.bodies import PDF_CONTENT

MAX_DOCUMENT_BYTES = 10 * 1024 * 1024


@pytest.mark.parametrize(
    ("content", "content_type"),
    [
        (PDF_CONTENT, "application/pdf"),
        (b"\x89PNG\r\n\x1a\n" + bytes(24), "image/png"),
        (b"\xff\xd8\xff\xe0" + bytes(24), "image/jpeg"),
    ],
    ids=["pdf", "png", "jpeg"],
)
def test_document_type_comes_from_the_content(invitee, content, content_type):
    document = invitee.upload_document(content, "scan.txt")

    assert document["contentType"] == content_type


@pytest.mark.parametrize("content", [b"<html></html>", b""], ids=["html", "empty"])
def test_other_content_is_refused_despite_its_name(invitee, content):
    with expect_refusal(422, "document_type_unsupported"):
        invitee.upload_document(content, "insurance.pdf")


def test_document_of_10_mib_is_accepted(invitee):
    document = invitee.upload_document(PDF_CONTENT.ljust(MAX_DOCUMENT_BYTES))

    assert document["sizeBytes"] == MAX_DOCUMENT_BYTES


def test_document_over_10_mib_is_refused(invitee):
    with expect_refusal(413, "request_too_large"):
        invitee.upload_document(PDF_CONTENT.ljust(MAX_DOCUMENT_BYTES + 1))


def test_eleventh_document_is_refused(invitee):
    for _ in range(10):
        invitee.upload_document()

    with expect_refusal(409, "document_limit_reached"):
        invitee.upload_document()


def test_file_is_stored_under_its_id_whatever_its_name(settings, invitee):
    document = invitee.upload_document(file_name="scans/2027/póliza.pdf")

    assert (settings.upload_directory / document["id"]).read_bytes() == PDF_CONTENT


def test_staff_download_the_document_as_an_attachment(staff, invitee):
    document = invitee.upload_document()

    response = staff.request("GET", f"/staff/documents/{document['id']}")

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Disposition"] == 'attachment; filename="insurance.pdf"'


def test_another_companys_staff_cannot_download_the_document(factory, invitee):
    document = invitee.upload_document()

    with expect_refusal(404, "not_found"):
        factory.create_staff().get(f"/staff/documents/{document['id']}")


def test_removed_document_leaves_the_disk(settings, invitee):
    document = invitee.upload_document()

    invitee.delete(f"/onboarding/documents/{document['id']}")

    assert not (settings.upload_directory / document["id"]).exists()


def test_removing_the_last_document_retracts_the_submission(invitee):
    document = invitee.upload_document()
    invitee.submit_form()

    invitee.delete(f"/onboarding/documents/{document['id']}")

    assert invitee.get("/onboarding")["submittedAt"] is None


def test_revoked_invitation_takes_its_documents_off_the_disk(settings, staff, invitee):
    document = invitee.upload_document()

    staff.delete(f"/staff/invitations/{invitee.id}")

    assert not (settings.upload_directory / document["id"]).exists()

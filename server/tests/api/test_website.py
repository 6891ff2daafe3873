import pytest

INDEX_HTML = "<title>Tenderway</title>"


@pytest.fixture
def website(tmp_path, start_app):
    (tmp_path / "index.html").write_text(INDEX_HTML)
    return start_app({"website_directory": tmp_path})


def test_root_redirects_to_the_website(website):
    assert website.get("/").headers["Location"] == "/portal/"


def test_website_route_serves_the_page_with_a_content_security_policy(website):
    response = website.get("/portal/sign-in", headers={"Accept": "text/html"})

    assert response.text == INDEX_HTML
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]

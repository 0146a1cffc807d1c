import pytest

from tests.support.harness import create_harness

INDEX_HTML = "<title>Roomcue</title>"


@pytest.fixture(scope="module")
async def http_client(database_url, tmp_path_factory):
    web_directory = tmp_path_factory.mktemp("export") / "web"
    (web_directory / "_expo").mkdir(parents=True)
    (web_directory / "index.html").write_text(INDEX_HTML)
    (web_directory / "manifest.json").write_text("{}")
    (web_directory / "_expo" / "index-1a2b.js").write_text("start();" * 1000)
    (web_directory.parent / "private.txt").write_text("private")
    async with create_harness(database_url, web_directory=web_directory) as harness:
        yield harness.http_client


@pytest.mark.parametrize("path", ["/", "/app", "/app/", "/app/activate", "/app/requests/1"])
async def test_app_route_gets_index_page(http_client, path):
    assert (await http_client.get(path, follow_redirects=True)).text == INDEX_HTML


@pytest.mark.parametrize(
    ("path", "cache_control"),
    [
        ("/app/activate", "no-cache"),
        ("/app/manifest.json", "no-cache"),
        ("/app/_expo/index-1a2b.js", "public, max-age=31536000, immutable"),
    ],
)
async def test_only_hashed_files_are_cached(http_client, path, cache_control):
    assert (await http_client.get(path)).headers["Cache-Control"] == cache_control


async def test_page_may_load_only_from_own_origin(http_client):
    response = await http_client.get("/app/")

    assert response.headers["Content-Security-Policy"].startswith("default-src 'self';")


async def test_bundle_is_compressed(http_client):
    response = await http_client.get("/app/_expo/index-1a2b.js")

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/app/_expo/old.js", "/app/%2e%2e/private.txt", "/app/%00.js"])
async def test_file_outside_export_is_not_found(http_client, path):
    assert (await http_client.get(path)).status_code == 404

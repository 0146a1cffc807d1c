from tests.support.harness import create_harness


async def test_server_info_gives_versions(harness):
    response = await harness.http_client.get("/server-info")

    assert response.json() == {
        "version": "1.1.0",
        "minimumAppVersion": "1.1.0",
        "androidAppUrl": None,
    }


async def test_server_info_gives_android_app_url(database_url):
    url = "https://clinic.example.com/roomcue.apk"

    async with create_harness(database_url, android_app_url=url) as harness:
        response = await harness.http_client.get("/server-info")

    assert response.json()["androidAppUrl"] == "https://clinic.example.com/roomcue.apk"

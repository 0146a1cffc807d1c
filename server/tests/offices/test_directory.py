async def test_directory_equals_separate_lists(staff):
    directory = await staff.fetch_json("/directory")

    for name in ("office", "members", "rooms", "groups", "signals"):
        assert directory[name] == await staff.fetch_json(f"/{name}")


async def test_directory_version_increases_with_member_change(office, staff):
    previous_version = (await staff.fetch_json("/directory"))["version"]

    await staff.patch("/members/me", available=False)

    version = (await office.fetch_queue())["directoryVersion"]
    assert previous_version < version == (await staff.fetch_json("/directory"))["version"]


async def test_directory_version_ignores_requests(office, staff):
    version = (await staff.fetch_json("/directory"))["version"]

    await office.first_provider.apply_transition(await office.send_request("next"), "done")

    assert (await office.fetch_queue())["directoryVersion"] == version

from datetime import timedelta

PREFS = {
    "deviceKind": "watch",
    "notify": True,
    "vibration": "pulse",
    "tone": "marimba",
    "sound": False,
    "reducedMotion": True,
    "pushToken": None,
}


async def test_put_replaces_device_prefs(staff):
    await staff.put("/prefs/wrist", deviceKind="phone", tone="bell")

    await staff.put("/prefs/wrist", **PREFS)

    assert await staff.fetch_json("/prefs") == [{"deviceId": "wrist", **PREFS}]


async def test_delete_affects_only_calling_member_of_shared_device(admin, staff):
    for member in (admin, staff):
        await member.put("/prefs/shared", **PREFS)

    await admin.delete("/prefs/shared")

    assert [len(await member.fetch_json("/prefs")) for member in (admin, staff)] == [0, 1]


async def test_least_recently_saved_device_is_deleted_past_fifty(harness, staff):
    for index in range(51):
        harness.clock.advance_time(timedelta(seconds=1))
        await staff.put(f"/prefs/{index}", **PREFS)

    device_ids = {int(prefs["deviceId"]) for prefs in await staff.fetch_json("/prefs")}

    assert device_ids == set(range(1, 51))


async def test_push_token_is_registered_with_gateway(harness, staff):
    await staff.put("/prefs/phone", deviceKind="phone", pushToken="token-1")
    await harness.wait_for_background_tasks()

    assert harness.context.push_gateway.tokens == ["token-1"]

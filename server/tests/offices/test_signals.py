import asyncio

import pytest

from tests.support.clients import get_error, get_field_error


@pytest.fixture
async def signals_at_limit(harness, office):
    await harness.update_office(office, plan="basic")
    return [await office.create_signal(f"Signal {index}") for index in range(3)]


async def test_every_office_has_built_in_signals(staff):
    signals = await staff.fetch_json("/signals")

    assert [(item["label"], item["urgency"], item["colour"]) for item in signals] == [
        ("Ready for check", 2, "#00796B"),
        ("Patient seated", 1, "#1565C0"),
        ("Step out first", 3, "#B45309"),
        ("Urgent", 4, "#C62828"),
    ]


async def test_built_in_signals_have_keys_and_icons(staff):
    signals = await staff.fetch_json("/signals")

    assert [(item["builtInKey"], item["icon"]) for item in signals] == [
        ("ready_for_check", "search"),
        ("patient_seated", "person"),
        ("step_out_first", "exit"),
        ("urgent", "alert-circle"),
    ]


async def test_custom_signal_has_default_icon_and_timers(office):
    signal = await office.create_signal()

    assert signal["builtInKey"] is None
    assert signal["icon"] == "notifications"
    assert (signal["lateAfterMinutes"], signal["alertDelayMinutes"]) == (10, 0)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("icon", "eye"),
        ("lateAfterMinutes", 1),
        ("lateAfterMinutes", 240),
        ("alertDelayMinutes", 120),
    ],
)
async def test_custom_signal_stores_field(office, field, value):
    await office.create_signal(**{field: value})

    assert (await office.staff.fetch_json("/signals"))[-1][field] == value


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("lateAfterMinutes", 0, "lateAfterMinutes: expected an integer from 1 to 240"),
        ("lateAfterMinutes", 241, "lateAfterMinutes: expected an integer from 1 to 240"),
        ("alertDelayMinutes", -1, "alertDelayMinutes: expected an integer from 0 to 120"),
        ("alertDelayMinutes", 121, "alertDelayMinutes: expected an integer from 0 to 120"),
        ("urgency", 5, "urgency: expected an integer from 1 to 4"),
    ],
)
async def test_error_names_range(office, field, value, expected_message):
    response = await office.post_signal(**{field: value})

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


async def test_unknown_icon_is_rejected(office):
    response = await office.post_signal(icon="rocket")

    assert get_field_error(response) == (422, "invalid_field", "icon")


async def test_built_in_signal_accepts_late_after_minutes(office, admin):
    response = await admin.patch(f"/signals/{office.signal_ids['Urgent']}", lateAfterMinutes=2)

    assert response.json()["lateAfterMinutes"] == 2


@pytest.mark.parametrize("changes", [{"alertDelayMinutes": 5}, {"icon": "eye"}])
async def test_built_in_signal_rejects_other_field_beside_late_after(office, admin, changes):
    path = f"/signals/{office.signal_ids['Urgent']}"

    response = await admin.patch(path, lateAfterMinutes=2, **changes)

    assert get_error(response) == (403, "built_in_signal")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_built_in_signal_is_locked(office, admin, method):
    path = f"/signals/{office.signal_ids['Urgent']}"

    assert get_error(await admin.request(method, path, {"urgency": 1})) == (403, "built_in_signal")


@pytest.mark.parametrize(("plan", "limits"), [("basic", (3, False)), ("pro", (25, True))])
async def test_office_reports_plan_limits(harness, office, plan, limits):
    await harness.update_office(office, plan=plan)

    body = await office.staff.fetch_json("/office")

    assert (body["maxCustomSignals"], body["watchEnabled"]) == limits


@pytest.mark.parametrize(("plan", "limit"), [("basic", 3), ("pro", 25)])
async def test_plan_limit_holds_under_concurrent_creates(harness, office, plan, limit):
    await harness.update_office(office, plan=plan)

    responses = await asyncio.gather(
        *(office.post_signal(f"S{index}") for index in range(limit + 2))
    )

    errors = [response.json() for response in responses if response.is_error]
    assert [(error["code"], error["limit"]) for error in errors] == [("plan_limit", limit)] * 2


async def test_archived_signal_does_not_count_against_plan(office, admin, signals_at_limit):
    await admin.patch(f"/signals/{signals_at_limit[0]['id']}", archived=True)

    assert (await office.post_signal()).status_code == 201


async def test_restore_past_plan_limit_is_rejected(office, admin, signals_at_limit):
    path = f"/signals/{signals_at_limit[0]['id']}"
    await admin.patch(path, archived=True)
    await office.create_signal()

    assert get_error(await admin.patch(path, archived=False)) == (409, "plan_limit")


async def test_downgrade_keeps_signals_usable(harness, office):
    signals = [await office.create_signal(f"Signal {index}") for index in range(4)]

    await harness.update_office(office, plan="basic")

    assert (await office.post_request(signalTypeId=signals[3]["id"])).status_code == 201


async def test_changing_default_target_kind_drops_previous_id(office, admin, staff):
    signal = await office.create_signal(defaultTargetKind="person", defaultTargetMemberId=staff.id)

    response = await admin.patch(f"/signals/{signal['id']}", defaultTargetKind="next")

    assert response.json() == signal | {"defaultTargetKind": "next", "defaultTargetMemberId": None}


async def test_missing_default_target_id_is_named(office):
    response = await office.post_signal(defaultTargetKind="group")

    assert get_field_error(response) == (422, "invalid_field", "defaultTargetGroupId")


async def test_signal_stays_editable_after_its_default_group_is_deleted(office, admin):
    group_id = office.group["id"]
    signal = await office.create_signal(defaultTargetKind="group", defaultTargetGroupId=group_id)
    await admin.delete(f"/groups/{group_id}")

    response = await admin.patch(f"/signals/{signal['id']}", **signal | {"urgency": 3})

    assert response.json() == signal | {"urgency": 3}

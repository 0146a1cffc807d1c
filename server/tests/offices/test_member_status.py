"""Available, Busy and Off duty. The clock starts at 16:00 UTC, 14 hours before the next day."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import get_error, get_field_error

BUSY_END = "2026-01-12T16:10:00Z"
TOMORROW = "2026-01-13"
AVAILABLE = (True, None, None)


async def fetch_status(member):
    fields = await member.fetch_json("/members/me")
    return fields["available"], fields["busyUntil"], fields["offDutyUntil"]


@pytest.mark.parametrize(
    ("seconds", "expected"), [(599, (False, BUSY_END, None)), (600, AVAILABLE)]
)
async def test_busy_ends_at_busy_until(harness, staff, seconds, expected):
    await staff.update_status(available=False, busyUntil=BUSY_END)

    await harness.advance_time(seconds=seconds)

    assert await fetch_status(staff) == expected


async def test_end_of_busy_is_emitted(live_server, admin, staff):
    await staff.update_status(available=False, busyUntil=BUSY_END)
    socket = await live_server.connect_socket(admin)

    live_server.harness.clock.advance_time(timedelta(minutes=10))

    member = await socket.wait_for_event("member:updated")
    assert (member["id"], member["available"], member["busyUntil"]) == (staff.id, True, None)


async def test_busy_until_is_returned_in_utc(staff):
    member = await staff.update_status(available=False, busyUntil="2026-01-12T10:10:00-06:00")

    assert member["busyUntil"] == BUSY_END


@pytest.mark.parametrize("available", [True, False])
async def test_availability_without_end_clears_busy_until(staff, available):
    await staff.update_status(available=False, busyUntil=BUSY_END)

    await staff.update_status(available=available)

    assert await fetch_status(staff) == (available, None, None)


async def test_busy_that_arrives_after_its_end_changes_nothing(harness, staff):
    await harness.advance_time(minutes=11)

    await staff.update_status(available=False, busyUntil=BUSY_END, queuedSeconds=660)

    assert await fetch_status(staff) == AVAILABLE


@pytest.mark.parametrize(
    "changes",
    [
        {"busyUntil": BUSY_END},
        {"available": True, "busyUntil": BUSY_END},
        {"available": False, "busyUntil": "2026-01-13T04:00:01Z"},
        {"available": False, "busyUntil": "9999-12-31T23:59:59-23:00"},
        {"available": False, "busyUntil": "2026-01-12T16:10:00"},
    ],
)
async def test_invalid_busy_until_is_named(staff, changes):
    response = await staff.patch("/members/me", **changes)

    assert get_field_error(response) == (422, "invalid_field", "busyUntil")


async def test_busy_member_is_available_when_off_duty_ends(harness, staff):
    await staff.update_status(available=False)
    await staff.update_status(offDutyUntil=TOMORROW)

    await harness.advance_time(hours=14)

    assert await fetch_status(staff) == AVAILABLE


async def test_busy_member_is_available_when_admin_ends_off_duty(admin, staff):
    await staff.update_status(available=False, offDutyUntil=TOMORROW)

    await admin.update_member(staff, offDutyUntil=None)

    assert await fetch_status(staff) == AVAILABLE


async def test_member_returns_to_duty_as_busy(staff):
    await staff.update_status(offDutyUntil=TOMORROW)

    await staff.update_status(available=False, offDutyUntil=None)

    assert await fetch_status(staff) == (False, None, None)


async def test_end_of_busy_keeps_off_duty(harness, staff):
    await staff.update_status(available=False, busyUntil=BUSY_END, offDutyUntil=TOMORROW)

    await harness.advance_time(minutes=10)

    assert await fetch_status(staff) == (True, None, "2026-01-13T06:00:00Z")


async def test_status_tapped_before_current_one_is_obsolete(harness, staff):
    offline_device = await harness.add_device(staff)
    await staff.update_status(offDutyUntil=TOMORROW)

    response = await offline_device.patch(
        "/members/me", available=False, offDutyUntil=None, queuedSeconds=1
    )

    assert get_error(response) == (409, "action_obsolete")
    assert await fetch_status(staff) == (True, None, "2026-01-13T06:00:00Z")


async def test_status_tapped_before_admin_set_off_duty_is_obsolete(admin, staff):
    await admin.update_member(staff, offDutyUntil=TOMORROW)

    response = await staff.patch("/members/me", available=False, queuedSeconds=1)

    assert get_error(response) == (409, "action_obsolete")


async def test_replayed_status_does_not_undo_later_one(staff):
    client_id = str(uuid4())
    await staff.update_status(available=False, clientId=client_id)
    await staff.update_status(available=True)

    await staff.update_status(available=False, clientId=client_id)

    assert await fetch_status(staff) == AVAILABLE


async def test_earlier_status_that_equals_current_one_succeeds(staff):
    await staff.update_status(available=False)

    assert (await staff.patch("/members/me", available=False, queuedSeconds=60)).status_code == 200


async def test_status_tapped_before_busy_ended_applies(harness, staff):
    await staff.update_status(available=False, busyUntil=BUSY_END)
    await harness.advance_time(minutes=15)

    await staff.update_status(available=False, queuedSeconds=600)

    assert await fetch_status(staff) == (False, None, None)


async def test_status_applies_after_clock_is_set_back(harness, staff):
    await staff.update_status(available=False)
    await harness.advance_time(minutes=-10)

    await staff.update_status(available=True)

    assert await fetch_status(staff) == AVAILABLE

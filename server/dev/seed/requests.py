"""Today's samples, one for each state that a row can show. `queued_seconds` sets their age."""

from datetime import timedelta

from dev.seed.actions import NEXT_AVAILABLE, SampleOffice
from dev.seed.office import COMPUTER_ROOM, DEACTIVATED_MEMBER, DISCONNECTED_MEMBER


async def add_urgent_request(office: SampleOffice) -> None:
    request_id = await office.send_request(
        "Maya", "Urgent", "Room 4", "Dr. Okafor", queued_seconds=42
    )
    await office.send_receipt("Dr. Okafor", request_id)


async def add_acknowledged_request(office: SampleOffice) -> None:
    request_id = await office.send_request(
        "Front desk", "Patient seated", "Room 3", "Doctors", queued_seconds=540
    )
    await office.apply_action("Dr. Haddad", "ack", request_id, queued_seconds=480)


async def add_claimed_request(office: SampleOffice) -> None:
    request_id = await office.send_request(
        "Jordan", "Step out first", "Consult", "Dr. Lindqvist", queued_seconds=72
    )
    await office.apply_action("Dr. Haddad", "claim", request_id)


async def add_requests_for_busy_provider(office: SampleOffice) -> None:
    busy_until = office.context.clock() + timedelta(minutes=30)
    await office.update_status("Dr. Lindqvist", available=False, busy_until=busy_until)
    first_id = await office.send_request(
        COMPUTER_ROOM, "Ready for check", COMPUTER_ROOM, "Dr. Lindqvist", queued_seconds=780
    )
    await office.send_receipt("Dr. Lindqvist", first_id)
    second_id = await office.send_request(
        "Maya", "X-rays ready", "Hygiene 2", "Dr. Lindqvist", queued_seconds=95
    )
    await office.send_receipt("Dr. Lindqvist", second_id, "unattended")


async def add_handed_over_request(office: SampleOffice) -> None:
    note = "Polish finished, one question for you"
    request_id = await office.send_request(
        "Jordan", "Ready for check", "Hygiene 1", "Dr. Haddad", note=note, queued_seconds=378
    )
    target_fields = office.build_target_fields(NEXT_AVAILABLE)
    await office.apply_action("Dr. Haddad", "reassign", request_id, **target_fields)
    await office.send_receipt("Dr. Okafor", request_id)


async def add_timed_request(office: SampleOffice) -> None:
    await office.send_request("Maya", "Numbing", "Room 1", "Dr. Okafor", queued_seconds=60)


async def add_request_for_disconnected_member(office: SampleOffice) -> None:
    await office.send_request(
        "Dr. Okafor", "Room turnover", "Room 10", DISCONNECTED_MEMBER, queued_seconds=20
    )


async def add_returned_request(office: SampleOffice) -> None:
    request_id = await office.send_request(
        "Dr. Haddad", "Room turnover", "Room 4", "Jordan", queued_seconds=150
    )
    await office.apply_action("Jordan", "ack", request_id, queued_seconds=120)
    await office.apply_action("Jordan", "release", request_id, queued_seconds=30)


async def add_request_for_deactivated_member(office: SampleOffice) -> None:
    await office.set_active(DEACTIVATED_MEMBER, active=True)
    await office.send_request(
        "Front desk", "Patient seated", "Room 10", DEACTIVATED_MEMBER, queued_seconds=110
    )
    await office.set_active(DEACTIVATED_MEMBER, active=False)


async def add_request_finished_on_computer(office: SampleOffice) -> None:
    request_id = await office.send_request(
        COMPUTER_ROOM, "Patient seated", COMPUTER_ROOM, "Dr. Haddad", queued_seconds=1500
    )
    member_id = office.ids_by_name["Dr. Haddad"]
    await office.apply_action(
        COMPUTER_ROOM, "done", request_id, member_id=member_id, queued_seconds=1380
    )


async def add_cancelled_request(office: SampleOffice) -> None:
    request_id = await office.send_request(
        "Maya", "Patient seated", "Room 1", "Doctors", queued_seconds=900
    )
    await office.apply_action("Dr. Okafor", "cancel", request_id, queued_seconds=840)


async def add_expired_request(office: SampleOffice) -> None:
    await office.send_request(
        "Maya", "Room turnover", "Consult", "Assistants", queued_seconds=45_000
    )


async def add_off_duty_member(office: SampleOffice) -> None:
    return_date = (office.context.clock() + timedelta(days=2)).date()
    await office.update_status("Priya", off_duty_until=return_date.isoformat())


SAMPLES = (
    add_urgent_request,
    add_acknowledged_request,
    add_claimed_request,
    add_requests_for_busy_provider,
    add_handed_over_request,
    add_timed_request,
    add_request_for_disconnected_member,
    add_returned_request,
    add_request_for_deactivated_member,
    add_request_finished_on_computer,
    add_cancelled_request,
    add_expired_request,
    add_off_duty_member,
)

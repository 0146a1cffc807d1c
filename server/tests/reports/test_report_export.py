import codecs
import csv
import io

import pytest

EXPORT_PATH = "/reports/requests.csv?startDate=2026-01-12&endDate=2026-01-12"


async def fetch_rows(office):
    response = await office.admin.get(EXPORT_PATH)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def test_export_is_a_csv_attachment(admin):
    headers = (await admin.get(EXPORT_PATH)).headers

    assert headers["Content-Type"] == "text/csv; charset=utf-8"
    assert headers["Content-Disposition"] == (
        'attachment; filename="roomcue-signals-2026-01-12-to-2026-01-12.csv"'
    )


async def test_export_starts_with_byte_order_mark(admin):
    assert (await admin.get(EXPORT_PATH)).content.startswith(codecs.BOM_UTF8 + b"Sent at,")


async def test_row_has_office_times_and_no_note(harness, office, first_provider):
    signal = await office.create_signal("Dilating", alertDelayMinutes=20, lateAfterMinutes=1)
    request = await office.send_request("group", signalTypeId=signal["id"], note="Left eye")
    await harness.advance_time(minutes=21, seconds=30)
    await first_provider.apply_transition(request, "ack")
    await harness.advance_time(minutes=5)
    await first_provider.apply_transition(request, "done")

    assert await fetch_rows(office) == [
        {
            "Sent at": "2026-01-12 10:00:00",
            "In the queue from": "2026-01-12 10:20:00",
            "Signal": "Dilating",
            "Urgency": "2",
            "Room": "Room 2",
            "From": "Staff",
            "To": "Doctors",
            "Status": "Done",
            "Answered by": "First Provider",
            "Answered at": "2026-01-12 10:21:30",
            "Done at": "2026-01-12 10:26:30",
            "Wait (seconds)": "90",
            "Until Done (seconds)": "390",
            "Late": "Yes",
        }
    ]


async def test_expired_request_has_empty_answer_cells(harness, office):
    await office.send_request("next")
    await harness.advance_time(hours=12)

    [row] = await fetch_rows(office)

    assert (row["To"], row["Status"]) == ("Next available", "Expired")
    assert (row["Answered by"], row["Answered at"], row["Wait (seconds)"]) == ("", "", "")


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("Lab, east", "Lab, east"),
        ('The "Blue" one', 'The "Blue" one'),
        ("Tomás Müller", "Tomás Müller"),
        ("=SUM(A1:A9)", "'=SUM(A1:A9)"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@desk", "'@desk"),
    ],
)
async def test_names_are_read_back_as_text(office, admin, name, expected_cell):
    room = await admin.create_item("/rooms", name=name)
    signal = await office.create_signal(name)
    await admin.update_member(office.staff, displayName=name)
    await admin.update_member(office.first_provider, displayName=name)
    request = await office.send_request(roomId=room["id"], signalTypeId=signal["id"])
    await office.first_provider.apply_transition(request, "done")

    [row] = await fetch_rows(office)

    cells = [row[column] for column in ("Signal", "Room", "From", "To", "Answered by")]
    assert cells == [expected_cell] * 5


async def test_export_has_the_periods_requests_in_order(harness, office):
    for _ in range(3):
        await office.send_request()
        await harness.advance_time(hours=7)

    rows = await fetch_rows(office)

    assert [row["Sent at"] for row in rows] == ["2026-01-12 10:00:00", "2026-01-12 17:00:00"]


async def test_export_excludes_other_offices(office, other_office):
    await other_office.send_request()

    assert await fetch_rows(office) == []

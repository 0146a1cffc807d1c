import asyncio

import pytest

from tests.support.clients import get_field_error


@pytest.fixture
def group_path(office):
    return f"/groups/{office.group['id']}"


async def test_group_lists_repeated_member_once(admin, staff):
    group = await admin.create_item("/groups", name="Front", memberIds=[staff.id, staff.id])

    assert group["memberIds"] == [staff.id]


async def test_concurrent_member_edits_are_all_kept(office, admin, staff, group_path):
    await asyncio.gather(
        admin.patch(group_path, addedMemberIds=[admin.id]),
        admin.patch(group_path, addedMemberIds=[staff.id]),
        admin.patch(group_path, removedMemberIds=[office.first_provider.id]),
    )

    [group] = await admin.fetch_json("/groups")
    assert set(group["memberIds"]) == {admin.id, staff.id, office.second_provider.id}


async def test_edit_that_is_already_applied_changes_nothing(office, admin, group_path):
    response = await admin.patch(
        group_path, addedMemberIds=[office.first_provider.id], removedMemberIds=[admin.id]
    )

    assert response.json() == office.group


async def test_added_member_becomes_recipient(office, admin, group_path, group_request):
    await admin.patch(group_path, addedMemberIds=[admin.id])

    assert admin.id in await office.fetch_recipient_ids(group_request)


async def test_member_of_other_office_cannot_be_added(admin, other_office, group_path):
    response = await admin.patch(group_path, addedMemberIds=[other_office.staff.id])

    assert get_field_error(response) == (422, "invalid_reference", "memberIds")

"""What rooms, groups and custom signals have in common."""

import asyncio
from dataclasses import dataclass

import pytest

from tests.support.clients import OfficeClient, expect_success, get_field_error


@dataclass
class Catalog:
    office: OfficeClient
    path: str
    name_field: str
    request_field: str

    async def post_item(self, name):
        fields = {"memberIds": [self.office.staff.id], "colour": "#5E35B1", "urgency": 2}
        return await self.office.admin.post(self.path, **fields, **{self.name_field: name})

    async def create_item(self, name):
        return expect_success(await self.post_item(name))

    async def patch_item(self, item, **changes):
        return await self.office.admin.patch(f"{self.path}/{item['id']}", **changes)

    async def delete_item(self, item):
        return await self.office.admin.delete(f"{self.path}/{item['id']}")

    async def list_items(self):
        return await self.office.staff.fetch_json(self.path)


@pytest.fixture(
    params=[
        ("/rooms", "name", "roomId"),
        ("/groups", "name", "targetGroupId"),
        ("/signals", "label", "signalTypeId"),
    ],
    ids=["rooms", "groups", "signals"],
)
def catalog(request, office):
    return Catalog(office, *request.param)


async def test_list_sorts_naturally(catalog):
    for name in ("Bay 10", "bay 2", " Bay 1 "):
        await catalog.create_item(name)

    names = [item[catalog.name_field] for item in await catalog.list_items()]

    created_names = [name for name in names if name.lower().startswith("bay")]
    assert created_names == ["Bay 1", "bay 2", "Bay 10"]


async def test_name_is_unique_whatever_its_case_spacing_or_unicode_form(catalog):
    await catalog.create_item("Salle Été")

    response = await catalog.post_item(" SALLE  e\u0301te\u0301 ")

    assert get_field_error(response) == (409, "duplicate_name", catalog.name_field)


@pytest.mark.parametrize("name", ["Bay\u200e", "B\u00aday", "Bay\u200d", "Bay \ufe0f"])
async def test_invisible_character_does_not_make_name_unique(catalog, name):
    await catalog.create_item("Bay")

    assert (await catalog.post_item(name)).status_code == 409


async def test_duplicate_of_archived_item_is_reported_as_archived(catalog):
    await catalog.patch_item(await catalog.create_item("Bay"), archived=True)

    assert (await catalog.post_item("Bay")).json()["archived"] is True


async def test_concurrent_creates_of_one_name_make_one_item(catalog):
    responses = await asyncio.gather(*(catalog.post_item("Bay") for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(("name", "status"), [("bay 1", 409), ("BAY 2", 200)])
async def test_rename_conflicts_only_with_other_items(catalog, name, status):
    await catalog.create_item("Bay 1")
    item = await catalog.create_item("Bay 2")

    assert (await catalog.patch_item(item, **{catalog.name_field: name})).status_code == status


async def test_unused_item_is_deleted(catalog):
    item = await catalog.create_item("Bay")

    response = await catalog.delete_item(item)

    assert response.status_code == 204
    assert item["id"] not in [listed_item["id"] for listed_item in await catalog.list_items()]


async def test_item_in_use_is_archived(catalog, office):
    item = await catalog.create_item("Bay")
    await office.send_request("group", **{catalog.request_field: item["id"]})

    response = await catalog.delete_item(item)

    assert response.json() == item | {"archived": True}
    assert response.json() in await catalog.list_items()


async def test_restored_item_is_selectable_again(catalog, office):
    item = await catalog.create_item("Bay")
    await catalog.patch_item(item, archived=True)

    await catalog.patch_item(item, archived=False)

    assert (await office.post_request("group", **{catalog.request_field: item["id"]})).is_success


async def test_patch_keeps_omitted_fields(admin):
    room = await admin.create_item("/rooms", name="Bay", locationHint="Upstairs")

    response = await admin.patch(f"/rooms/{room['id']}", name="Surgery")

    assert response.json() == room | {"name": "Surgery"}

import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error


async def test_acknowledge_assigns_request(harness, group_request, first_provider):
    await harness.advance_time(seconds=30)

    request = await first_provider.apply_transition(group_request, "ack")

    assert (request["status"], request["assigneeId"]) == ("acknowledged", first_provider.id)
    assert request["acknowledgedAt"] == "2026-01-12T16:00:30Z"
    assert request["version"] > group_request["version"]


async def test_done_on_waiting_request_sets_assignee(group_request, second_provider):
    request = await second_provider.apply_transition(group_request, "done")

    assert (request["status"], request["assigneeId"]) == ("done", second_provider.id)


@pytest.mark.parametrize(
    ("actor", "action"),
    [("second_provider", "ack"), ("second_provider", "done"), ("staff", "cancel")],
)
async def test_action_on_assigned_request_names_assignee(
    office, acknowledged_request, actor, action
):
    response = await getattr(office, actor).post_transition(acknowledged_request, action)

    assert get_error(response) == (409, "already_assigned")
    assert response.json()["assigneeName"] == "First Provider"


async def test_concurrent_acknowledgements_have_one_winner(office, group_request):
    providers = [office.first_provider, office.second_provider] * 10

    responses = await asyncio.gather(
        *(provider.post_transition(group_request, "ack") for provider in providers)
    )

    winner_ids = {
        provider.id
        for provider, response in zip(providers, responses, strict=True)
        if response.is_success
    }
    assert len(winner_ids) == 1
    assert await office.fetch_history(group_request) == ["created", "ack"]


@pytest.mark.parametrize(
    ("actor", "action", "expected"),
    [
        ("admin", "ack", (403, "not_recipient")),
        ("staff", "done", (403, "not_recipient")),
        ("first_provider", "cancel", (403, "forbidden")),
        ("first_provider", "release", (409, "status_conflict")),
        ("staff", "cancel", (200, None)),
        ("admin", "cancel", (200, None)),
    ],
)
async def test_action_on_waiting_request_depends_on_actor(
    office, group_request, actor, action, expected
):
    response = await getattr(office, actor).post_transition(group_request, action)

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("actor", "status"),
    [("first_provider", 200), ("admin", 200), ("second_provider", 403), ("staff", 403)],
)
async def test_only_assignee_or_admin_releases(office, acknowledged_request, actor, status):
    response = await getattr(office, actor).post_transition(acknowledged_request, "release")

    assert response.status_code == status


async def test_action_on_cancelled_request_names_who_cancelled(
    group_request, staff, first_provider
):
    await staff.apply_transition(group_request, "cancel")

    response = await first_provider.post_transition(group_request, "ack")

    assert get_error(response) == (409, "request_cancelled")
    assert response.json()["cancelledByName"] == "Staff"


async def test_action_on_expired_request_names_nobody(harness, group_request, first_provider):
    await harness.advance_time(hours=12)

    response = await first_provider.post_transition(group_request, "done")

    assert response.json()["cancelledByName"] is None


@pytest.mark.parametrize(
    ("actor", "actions", "repeated_action"),
    [
        ("first_provider", ["ack"], "ack"),
        ("first_provider", ["done"], "done"),
        ("first_provider", ["ack", "done"], "ack"),
        ("first_provider", ["ack", "release"], "release"),
        ("staff", ["cancel"], "cancel"),
    ],
)
async def test_repeating_own_action_changes_nothing(
    office, group_request, actor, actions, repeated_action
):
    member = getattr(office, actor)
    for action in actions:
        expected_request = await member.apply_transition(group_request, action)

    assert await member.apply_transition(group_request, repeated_action) == expected_request


async def test_replayed_acknowledge_does_not_undo_release(group_request, first_provider):
    client_id = str(uuid4())
    await first_provider.apply_transition(group_request, "ack", client_id)
    released_request = await first_provider.apply_transition(group_request, "release")

    assert (
        await first_provider.apply_transition(group_request, "ack", client_id) == released_request
    )


async def test_replay_of_redundant_acknowledge_does_not_undo_release(
    acknowledged_request, first_provider
):
    watch_client_id = str(uuid4())
    await first_provider.apply_transition(acknowledged_request, "ack", watch_client_id)
    await first_provider.apply_transition(acknowledged_request, "release")

    request = await first_provider.apply_transition(acknowledged_request, "ack", watch_client_id)

    assert request["status"] == "waiting"


async def test_release_returns_request_to_waiting(acknowledged_request, first_provider):
    request = await first_provider.apply_transition(acknowledged_request, "release")

    assert (request["status"], request["assigneeId"], request["acknowledgedAt"]) == (
        "waiting",
        None,
        None,
    )
    assert request["releasedById"] == first_provider.id


async def test_release_alerts_other_recipients(harness, office, acknowledged_request):
    await office.first_provider.apply_transition(acknowledged_request, "release")

    assert await harness.take_alerted_ids() == [office.second_provider.id]


async def test_release_event_names_actor_and_former_assignee(office, admin, acknowledged_request):
    await admin.apply_transition(acknowledged_request, "release")

    event = (await office.fetch_request(acknowledged_request))["events"][-1]

    assert (event["kind"], event["reason"]) == ("reassign", "release")
    assert (event["memberId"], event["subjectMemberId"]) == (admin.id, office.first_provider.id)

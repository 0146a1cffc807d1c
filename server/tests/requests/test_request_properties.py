"""Invariants of the request rules, under random sequences of actions, receipts and rosters."""

from datetime import timedelta
from typing import get_args
from uuid import UUID

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule

from roomcue.errors import ErrorCode
from roomcue.requests import transitions
from roomcue.requests.change import Actor, RequestChange, Transition
from roomcue.requests.decisions import decide_transition
from roomcue.requests.models import Action, DeliveryKind, SignalRequest, Target
from roomcue.requests.receipts import add_receipt
from roomcue.requests.roster import Roster, RosterMember
from roomcue.requests.schemas import RequestResponse
from roomcue.taps import Tap
from tests.support.harness import START_TIME

MEMBER_IDS = [UUID(int=index) for index in range(1, 6)]
# The admin is never deactivated, as the last admin of an office cannot be.
ADMIN_ID, SENDER_ID = MEMBER_IDS[:2]
GROUP_ID = UUID(int=100)
ROOM_IDS = [UUID(int=200), UUID(int=201)]

member_ids = st.sampled_from(MEMBER_IDS)
mostly_true = st.sampled_from([True, True, True, False])
targets = st.one_of(
    st.just(Target("next")),
    st.just(Target("group", group_id=GROUP_ID)),
    member_ids.map(lambda member_id: Target("person", member_id=member_id)),
)
# The two actions that end a request are rare, so that most sequences keep it open.
actions = st.sampled_from(["ack", "release", "reassign", "claim"] * 4 + ["done", "cancel"])


def generate_members(member_id):
    return st.builds(
        RosterMember,
        id=st.just(member_id),
        role=st.just("admin" if member_id == ADMIN_ID else "staff"),
        is_provider=mostly_true,
        available=mostly_true,
        is_signed_in=mostly_true,
        is_connected=mostly_true,
        off_duty_until=st.sampled_from([None, None, START_TIME + timedelta(minutes=3)]),
        last_active_at=st.integers(0, 9).map(lambda age: START_TIME - timedelta(minutes=age)),
        is_assignee=mostly_true.map(lambda value: not value),
        group_ids=st.sampled_from([[], [GROUP_ID]]),
    )


@st.composite
def generate_rosters(draw):
    active_ids = [item for item in MEMBER_IDS if item == ADMIN_ID or draw(mostly_true)]
    return Roster({member_id: draw(generate_members(member_id)) for member_id in active_ids})


def get_response_fields(request):
    return {name: getattr(request, name) for name in RequestResponse.model_fields}


class RequestMachine(RuleBasedStateMachine):
    @initialize(roster=generate_rosters(), first_target=targets, delay=st.sampled_from([0, 0, 1]))
    def send_request(self, roster, first_target, delay):
        self.roster = roster
        self.now = START_TIME
        created_at = START_TIME + timedelta(minutes=delay)
        self.request = SignalRequest(
            sender_id=SENDER_ID,
            room_id=ROOM_IDS[0],
            target_kind=first_target.kind,
            target_member_id=first_target.member_id,
            target_group_id=first_target.group_id,
            status="waiting",
            sent_at=START_TIME,
            last_event_at=START_TIME,
            created_at=created_at,
            timer_ends_at=created_at if delay else None,
            receipts={},
            recipient_ids=[],
            offered_member_ids=[],
            declined_member_ids=[],
            former_recipient_ids=[],
        )
        transitions.start_request(self.begin_change(), roster, self.build_actor(SENDER_ID))

    @rule(roster=generate_rosters())
    def change_roster(self, roster):
        self.roster = roster
        self.refresh_request()

    @rule(seconds=st.sampled_from([1, 2, 119, 120, 120, 600, 6 * 3600]))
    def advance_time(self, seconds):
        self.now += timedelta(seconds=seconds)
        self.refresh_request()

    @rule(member_id=member_ids, delivery_kind=st.sampled_from(get_args(DeliveryKind)))
    def send_receipt(self, member_id, delivery_kind):
        add_receipt(self.begin_change(), member_id, delivery_kind)

    @rule(
        data=st.data(),
        action=actions,
        new_target=st.none() | targets,
        room_id=st.sampled_from(ROOM_IDS),
        queued_seconds=st.sampled_from([0, 300]),
    )
    def attempt_action(self, data, action, new_target, room_id, queued_seconds):
        member_id = data.draw(st.sampled_from(list(self.roster.members)))
        actor = self.build_actor(member_id, queued_seconds)
        transition = Transition(action, actor, new_target, room_id)
        change = self.begin_change()
        if decide_transition(self.request, transition) != "apply":
            return
        transitions.apply_action(change, self.roster, transition)
        assert decide_transition(self.request, transition) == "repeat"

    @invariant()
    def check_routed_request_has_only_active_recipients(self):
        if self.is_routed():
            assert set() < set(self.request.recipient_ids) <= self.roster.members.keys()

    @invariant()
    def check_open_request_is_timed_until_created_at(self):
        if self.request.ended_at is None:
            assert self.request.is_timed == (self.now < self.request.created_at)

    @invariant()
    def check_only_routed_request_can_be_finished(self):
        decisions = [self.decide_action("done", member_id) for member_id in self.roster.members]
        assert ("apply" in decisions) == self.is_routed()

    @invariant()
    def check_ended_request_is_final(self):
        if self.previous_fields["status"] in ("done", "cancelled"):
            assert (self.request.status, self.change.events) == (self.previous_fields["status"], [])

    @invariant()
    def check_waiting_request_has_no_assignee(self):
        if self.request.status == "waiting":
            assert self.request.assignee_id is None

    @invariant()
    def check_assignee_is_never_told_already_assigned(self):
        assignee_id = self.request.assignee_id
        decisions = [self.decide_action(action, assignee_id) for action in get_args(Action)]
        assert ErrorCode.ALREADY_ASSIGNED not in decisions

    @invariant()
    def check_alerts_cover_new_on_duty_recipients_of_waiting_request(self):
        alertable_ids = set()
        if self.request.status == "waiting":
            alertable_ids = self.roster.get_on_duty_ids(self.request.recipient_ids, self.now)
        actor_ids = {event.actor.member_id for event, _ in self.change.events if event.actor}
        new_ids = alertable_ids - actor_ids - set(self.previous_fields["recipient_ids"])
        assert new_ids <= self.change.alerted_member_ids <= alertable_ids

    @invariant()
    def check_offer_goes_to_qualified_provider_not_offered_before(self):
        candidate_id = self.request.candidate_id
        if candidate_id in self.change.last_active_member_ids:
            candidate = self.roster.members[candidate_id]
            assert all([candidate.is_provider, candidate.available, candidate.is_signed_in])
            assert not candidate.is_assignee
            assert candidate_id not in {SENDER_ID, *self.request.declined_member_ids}
            assert self.request.offered_member_ids.count(candidate_id) == 1

    @invariant()
    def check_waiting_next_available_request_has_future_offer(self):
        request = self.request
        if self.is_routed() and (request.status, request.target_kind) == ("waiting", "next"):
            assert self.now < request.next_offer_at <= self.now + timedelta(minutes=2)

    @invariant()
    def check_unreachable_candidate_is_replaced_within_two_seconds(self):
        members = self.roster.members
        provider_ids = self.roster.get_provider_ids() - {SENDER_ID}
        reachable_ids = {key for key in provider_ids if members[key].is_reachable(self.now)}
        if reachable_ids and self.request.candidate_id not in {None, *reachable_ids}:
            assert self.request.next_offer_at <= self.now + timedelta(seconds=2)

    @invariant()
    def check_delivery_has_receipt_of_recipient(self):
        assert self.request.receipts.keys() <= set(self.request.recipient_ids)
        if self.request.delivered_at is not None:
            assert "attended" in self.request.receipts.values()
            assert self.request.candidate_id in {None, *self.request.receipts}

    @invariant()
    def check_wait_is_not_negative(self):
        if self.request.first_answered_at is not None:
            assert self.request.created_at <= self.request.first_answered_at <= self.now

    @invariant()
    def check_every_visible_change_is_emitted(self):
        if get_response_fields(self.request) != self.previous_fields:
            assert self.change.is_modified

    @invariant()
    def check_second_refresh_changes_nothing(self):
        if self.request.ended_at is None:
            change = RequestChange(self.request, self.now)
            transitions.refresh_request(change, self.roster)
            assert change == RequestChange(self.request, self.now)

    def is_routed(self):
        return self.request.ended_at is None and not self.request.is_timed

    def begin_change(self):
        self.previous_fields = get_response_fields(self.request)
        self.change = RequestChange(self.request, self.now)
        return self.change

    def refresh_request(self):
        change = self.begin_change()
        if self.request.ended_at is None:
            transitions.refresh_request(change, self.roster)

    def build_actor(self, member_id, queued_seconds=0):
        tap = Tap(self.now - timedelta(seconds=queued_seconds), session_id=None)
        is_provider = member_id in self.roster.get_provider_ids()
        return Actor(member_id, tap, is_admin=member_id == ADMIN_ID, is_provider=is_provider)

    def decide_action(self, action, member_id):
        return decide_transition(self.request, Transition(action, self.build_actor(member_id)))


TestRequestInvariants = RequestMachine.TestCase
TestRequestInvariants.settings = settings(max_examples=150, stateful_step_count=15)

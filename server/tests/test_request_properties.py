"""Invariants of routing and transitions, under random sequences of everything that can happen."""

from datetime import timedelta
from typing import get_args
from uuid import UUID

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule

from roomcue.errors import ErrorCode
from roomcue.requests import transitions
from roomcue.requests.change import RequestChange
from roomcue.requests.models import SignalRequest
from roomcue.requests.roster import Roster, RosterMember
from roomcue.signals.models import TargetKind
from tests.support.harness import START_TIME

MEMBER_IDS = [UUID(int=index) for index in range(1, 6)]
# The admin is never deactivated, as the last admin of an office cannot be.
ADMIN_ID, SENDER_ID, TARGET_ID = MEMBER_IDS[:3]
GROUP_ID = UUID(int=100)

member_ids = st.sampled_from(MEMBER_IDS)
mostly_true = st.sampled_from([True, True, True, False])


def generate_members(member_id):
    return st.builds(
        RosterMember,
        id=st.just(member_id),
        role=st.just("admin" if member_id == ADMIN_ID else "staff"),
        is_provider=mostly_true,
        available=mostly_true,
        is_signed_in=mostly_true,
        off_duty_until=st.sampled_from([None, None, START_TIME + timedelta(minutes=3)]),
        last_active_at=st.integers(0, 9).map(lambda age: START_TIME - timedelta(minutes=age)),
    )


@st.composite
def generate_rosters(draw):
    active_ids = [item for item in MEMBER_IDS if item == ADMIN_ID or draw(mostly_true)]
    return Roster(
        members={member_id: draw(generate_members(member_id)) for member_id in active_ids},
        member_ids_by_group={GROUP_ID: draw(st.sets(member_ids))},
        assignee_ids=draw(st.sets(member_ids, max_size=1)),
    )


class RequestMachine(RuleBasedStateMachine):
    @initialize(roster=generate_rosters(), target_kind=st.sampled_from(get_args(TargetKind)))
    def send_request(self, roster, target_kind):
        self.roster = roster
        self.now = START_TIME
        self.request = SignalRequest(
            sender_id=SENDER_ID,
            target_kind=target_kind,
            target_member_id=TARGET_ID,
            target_group_id=GROUP_ID,
            status="waiting",
            created_at=START_TIME,
            is_fallback=False,
            recipient_ids=[],
            offered_member_ids=[],
        )
        transitions.open_request(self.begin_change(), roster)

    @rule(roster=generate_rosters())
    def change_roster(self, roster):
        self.roster = roster
        self.refresh_request()

    @rule(seconds=st.sampled_from([1, 119, 120, 120, 600, 6 * 3600]))
    def advance_time(self, seconds):
        self.now += timedelta(seconds=seconds)
        self.refresh_request()

    @rule(data=st.data(), action=st.sampled_from(["ack", "release"] * 4 + ["done", "cancel"]))
    def attempt_action(self, data, action):
        member_id = data.draw(st.sampled_from(list(self.roster.members)))
        change = self.begin_change()
        if self.decide_action(action, member_id) != "apply":
            return
        match action:
            case "ack":
                transitions.acknowledge_request(change, member_id)
            case "done":
                transitions.finish_request(change, member_id)
            case "cancel":
                transitions.cancel_request(change, member_id)
            case "release":
                transitions.release_request(change, self.roster, member_id)
        assert self.decide_action(action, member_id) == "repeat"

    @invariant()
    def check_open_request_has_only_active_recipients(self):
        if self.request.ended_at is None:
            assert set() < set(self.request.recipient_ids) <= self.roster.members.keys()

    @invariant()
    def check_someone_can_finish_open_request(self):
        decisions = [self.decide_action("done", member_id) for member_id in self.roster.members]
        assert ("apply" in decisions) == (self.request.ended_at is None)

    @invariant()
    def check_ended_request_is_final(self):
        if self.previous_status in ("done", "cancelled"):
            assert (self.request.status, self.change.events) == (self.previous_status, [])

    @invariant()
    def check_waiting_request_has_no_assignee(self):
        if self.request.status == "waiting":
            assert self.request.assignee_id is None

    @invariant()
    def check_assignee_is_never_told_already_assigned(self):
        for action in ("ack", "done", "cancel", "release"):
            assert (
                self.decide_action(action, self.request.assignee_id) != ErrorCode.ALREADY_ASSIGNED
            )

    @invariant()
    def check_alerts_cover_new_on_duty_recipients_of_waiting_request(self):
        alertable_ids = {
            member_id
            for member_id in self.request.recipient_ids
            if self.request.status == "waiting"
            and self.roster.members[member_id].is_on_duty(self.now)
        }
        new_ids = alertable_ids - self.previous_recipient_ids
        assert new_ids <= self.change.alerted_member_ids <= alertable_ids

    @invariant()
    def check_offer_goes_to_qualified_provider_not_offered_before(self):
        candidate_id = self.request.candidate_id
        if candidate_id in self.change.last_active_member_ids:
            candidate = self.roster.members[candidate_id]
            assert all([candidate.is_provider, candidate.available, candidate.is_signed_in])
            assert candidate_id not in {SENDER_ID, *self.roster.assignee_ids}
            assert self.request.offered_member_ids.count(candidate_id) == 1

    @invariant()
    def check_waiting_next_available_request_has_future_offer(self):
        if self.request.status == "waiting" and self.request.target_kind == "next":
            assert self.now < self.request.next_offer_at <= self.now + timedelta(minutes=2)

    @invariant()
    def check_second_refresh_changes_nothing(self):
        if self.request.ended_at is None:
            change = RequestChange(self.request, self.now)
            transitions.refresh_request(change, self.roster)
            assert change == RequestChange(self.request, self.now)

    def begin_change(self):
        self.previous_status = self.request.status
        self.previous_recipient_ids = set(self.request.recipient_ids)
        self.change = RequestChange(self.request, self.now)
        return self.change

    def refresh_request(self):
        change = self.begin_change()
        if self.request.ended_at is None:
            transitions.refresh_request(change, self.roster)

    def decide_action(self, action, member_id):
        is_admin = member_id == ADMIN_ID
        return transitions.decide_transition(self.request, action, member_id, is_admin=is_admin)


TestRequestInvariants = RequestMachine.TestCase
TestRequestInvariants.settings = settings(max_examples=120, stateful_step_count=15)

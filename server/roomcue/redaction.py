"""Withholds notes and email addresses from a room's computer, which a patient can see."""

from typing import TypeVar

from pydantic import BaseModel

from roomcue.auth.caller import Caller

_PRIVATE_FIELDS = ("note", "email")

ModelT = TypeVar("ModelT", bound=BaseModel)


def redact_model(model: ModelT) -> ModelT:
    """Return a copy with null in its private fields, or `model` itself if none has a value."""
    names = [name for name in _PRIVATE_FIELDS if vars(model).get(name) is not None]
    return model.model_copy(update=dict.fromkeys(names)) if names else model


def redact_for_caller(model: ModelT, caller: Caller) -> ModelT:
    return model if caller.room_id is None else redact_model(model)

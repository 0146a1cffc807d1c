from pydantic import Field, StrictBool

from roomcue.prefs.models import DeviceKind, Tone, Vibration
from roomcue.schemas import ApiModel, ResponseModel


class DevicePrefsUpdate(ApiModel):
    device_kind: DeviceKind
    notify: StrictBool = True
    vibration: Vibration = "short"
    tone: Tone = "chime"
    sound: StrictBool = True
    reduced_motion: StrictBool = False
    push_token: str | None = Field(default=None, max_length=4096, pattern=r"^[!-~]+$")


class DevicePrefsResponse(ResponseModel):
    device_id: str
    device_kind: DeviceKind
    notify: bool
    vibration: Vibration
    tone: Tone
    sound: bool
    reduced_motion: bool
    push_token: str | None

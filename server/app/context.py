from dataclasses import dataclass

from app.auth.mail import Mailer
from app.config import Settings
from app.db import SessionFactory
from app.events.service import EventRecorder
from app.sync.notifications import ChangeListener


@dataclass(frozen=True)
class AppContext:
    """The resources that one server process shares between requests."""

    settings: Settings
    create_session: SessionFactory
    change_listener: ChangeListener
    mailer: Mailer
    record_events: EventRecorder

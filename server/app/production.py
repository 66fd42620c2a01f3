"""The production entry point: `uvicorn --factory app.production:create_production_app`."""

import logging

from fastapi import FastAPI

from app.auth.mail import SmtpMailer
from app.config import ProductionSettings
from app.events.service import count_events
from app.main import create_app
from app.rates.frankfurter import FrankfurterProvider


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    settings = ProductionSettings()
    return create_app(
        settings,
        mailer=SmtpMailer(settings),
        rate_provider=FrankfurterProvider(str(settings.frankfurter_url)),
        record_events=count_events,
    )

"""The entry of the ingest process."""

from airnook.ingest.loop import run_ingest
from airnook.wsgi import app

if __name__ == "__main__":
    run_ingest(app)

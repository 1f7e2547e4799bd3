"""Writes the API description to openapi.json."""

import json
from pathlib import Path

from dev.database import DEFAULT_DATABASE_URL
from dev.main import DevSettings, create_dev_app

if __name__ == "__main__":
    schema = create_dev_app(DevSettings(database_url=DEFAULT_DATABASE_URL)).openapi()
    output_path = Path(__file__).parent.parent / "openapi.json"
    output_path.write_text(json.dumps(schema, indent=2) + "\n")

"""Adds the given number of users to DATABASE_URL, and prints their ids and tokens as JSON."""

import json
import sys

from sqlmodel import Session, create_engine

from pipit.auth.tokens import create_token
from pipit.database import parse_database_url
from pipit.settings import Settings
from pipit.users.models import User

if __name__ == "__main__":
    settings = Settings()
    users = [
        User(phone_e164=f"seed-{index}", phone_hash="", public_identity_key="")
        for index in range(int(sys.argv[1]))
    ]
    accounts = [
        {"userId": user.id, "token": create_token(user, settings.secret_key)} for user in users
    ]
    with Session(create_engine(parse_database_url(settings.database_url))) as session:
        session.add_all(users)
        session.commit()
    print(json.dumps(accounts))

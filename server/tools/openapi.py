"""Writes `openapi.json`. With `--check`, fails if the file is stale instead."""

import argparse
import json
import sys
from pathlib import Path

from railsight.main import app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    document = json.dumps(app.openapi(), indent=2) + "\n"
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit(f"{OPENAPI_PATH} is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()

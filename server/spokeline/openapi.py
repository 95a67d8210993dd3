"""Prints the OpenAPI document: python -m spokeline.openapi"""

import json

from spokeline.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))

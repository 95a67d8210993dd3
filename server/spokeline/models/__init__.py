"""Importing this package registers every table on `metadata`."""

import importlib
import pkgutil

from spokeline.models.base import Base

for _module in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
    importlib.import_module(_module.name)

metadata = Base.metadata

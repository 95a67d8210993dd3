"""Prints the run's figures, and counts the checks that fail."""

from collections.abc import Mapping


def format_counts(counts: Mapping[str, int]) -> str:
    return ", ".join(f"{name} × {count:,}" for name, count in counts.items()) or "none"


class Report:
    def __init__(self) -> None:
        self.failure_count = 0

    def print_figure(self, label: str, value: str, *, prefix: str = "") -> None:
        print(f"{prefix:5}{label}: {value}", flush=True)

    def print_check(self, label: str, value: str, *, passed: bool) -> None:
        self.failure_count += not passed
        self.print_figure(label, value, prefix="ok" if passed else "FAIL")

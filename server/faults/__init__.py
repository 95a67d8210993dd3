"""The fault run: `npm run faults`. docs/reliability.md describes its method."""

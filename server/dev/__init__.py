"""The development server: stand-ins, seed data and /dev routes. It is not part of the wheel."""

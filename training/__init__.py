"""Trains, checks and exports the two speech models."""

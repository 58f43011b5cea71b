"""A valid payload of each record type."""

from railsight.sync.schemas import JsonObject

INSTANT = "2026-03-01T09:30:00.000Z"

SAMPLE_PAYLOADS: dict[str, JsonObject] = {
    "position": {
        "cue": {"x": 0.4137254901960784, "y": 0.25},
        "ob1": {"x": 1.5, "y": 0.7518072289156627},
        "ob2": {"x": 2, "y": 0},
        "cueColor": "white",
        "isRedFirst": True,
        "tableProfileId": "standard",
        "systemId": "corner5",
        "spin": {"sideTips": 2, "verticalTips": -0.5},
        "speedLevel": 2.5,
        "thicknessEighths": None,
        "note": "뒤돌리기, ince vuruş, đánh mỏng 🎱",
        "createdAt": INSTANT,
    },
    "tableProfile": {
        "name": "Club table 3",
        "clothSpeed": 3,
        "cushionResponse": 4,
        "observedArrivals": [2, 3.1, 4.25],
        "offsets": {"plus": -0.2},
        "cornerPoints": None,
    },
    "attempt": {
        "positionId": None,
        "systemId": "plus",
        "made": False,
        "missType": "short",
        "date": INSTANT,
    },
    "drillResult": {
        "drillId": "corner5-1",
        "systemId": "corner5",
        "date": INSTANT,
        "made": 8,
        "missTypes": ["long", "kiss"],
        "star": "silver",
    },
    "game": {
        "date": "2026-03-01",
        "opponent": "Min-jun",
        "points": 20,
        "innings": 40,
        "highRun": 4,
        "opponentPoints": None,
        "linkedDrillIds": ["corner5-1"],
        "createdAt": INSTANT,
    },
    "goal": {
        "metric": "average",
        "systemId": None,
        "target": 0.8,
        "deadline": "2026-12-31",
        "createdAt": INSTANT,
    },
    "dailyEntry": {
        "date": "2026-03-01",
        "systemId": "ticky",
        "answer": 3.5,
        "directionRad": -1.2,
        "correct": True,
    },
    "streak": {"current": 3, "best": 12, "freezes": 1, "lastDate": "2026-03-01"},
}

package demo

import (
	"time"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/internal/model"
)

const (
	firstEstimateNumber = 1033
	hour                = time.Hour
)

// job describes one estimate and its history. Every age is a time before now.
type job struct {
	client, title, scope string
	age                  time.Duration
	isByMember           bool
	lines                []line
	// unsureLines are priced outside the price list, and are flagged.
	unsureLines []line
	discount    float64
	note        string
	rooms       []room
	photos      []surface
	history     []event
}

type line struct {
	price price
	qty   float64
}

type room struct {
	name              string
	lengthFt, widthFt float64
	openings          int
}

type event struct {
	age time.Duration
	run action
}

var jobs = []job{
	{
		client: "Grace Okafor", title: "Living room oak", age: 62*day + 3*hour,
		scope: "Remove the carpet in the living and dining rooms and install engineered white oak with new quarter round.",
		lines: []line{{removeCarpet, 410}, {engineeredOak, 451}, {installWood, 410}, {quarterRound, 96}, {transition, 2}},
		history: []event{
			{62 * day, send}, {61 * day, view}, {60 * day, accept},
			{59*day + 20*hour, requestDeposit(50)}, {59 * day, pay(fakeprocessor.ScenarioCreditCard)},
			{46 * day, requestBalance}, {45 * day, pay(fakeprocessor.ScenarioBankDebit)}, {41 * day, advancePayment(fakeprocessor.ScenarioSettle)},
		},
	},
	{
		client: "Ruth Lindqvist", title: "Sunroom tile", age: 44*day + 2*hour,
		scope:   "Install porcelain tile over new backer board in the sunroom.",
		lines:   []line{{backerBoard, 140}, {porcelainTile, 154}, {installTile, 140}, {transition, 1}},
		history: []event{{44 * day, send}, {42 * day, view}, {13 * day, expire}},
	},
	{
		client: "Ben Kowalski", title: "Laundry room floor", age: 30*day + hour, isByMember: true,
		scope: "Remove the cracked tile in the laundry room and install vinyl plank.",
		lines: []line{{removeTile, 64}, {vinylPlank, 70.4}, {installPlank, 64}, {haulDebris, 1}},
		history: []event{
			{30 * day, send}, {29 * day, view}, {28 * day, accept}, {27 * day, requestDeposit(30)},
			{26 * day, pay(fakeprocessor.ScenarioDebitCard)}, {20 * day, advancePayment(fakeprocessor.ScenarioRefund)},
		},
	},
	{
		client: "Harbor Street Café", title: "Dining room tile", age: 21*day + 4*hour, discount: 300,
		scope: "Remove the dining room tile, level the slab and install porcelain tile in a running bond.\n\n" +
			"We work Sunday night through Wednesday, so the café opens on Thursday.",
		lines:  []line{{removeTile, 520}, {levelSubfloor, 8}, {porcelainTile, 572}, {installTile, 520}, {haulDebris, 2}},
		photos: []surface{oldTile},
		history: []event{
			{21 * day, send}, {20 * day, view}, {19 * day, decline("Can you do it while we’re closed?")},
			{18*day + 2*hour, revise}, {18 * day, send}, {17 * day, view}, {16 * day, accept},
			{3 * day, requestDeposit(50)}, {2 * day, pay(fakeprocessor.ScenarioBankDebit)},
		},
	},
	{
		client: "Ana Castillo", title: "Stairs and landing", age: 15*day + 2*hour,
		scope: "Remove the stair carpet, then sand and refinish 14 oak treads and the landing.",
		lines: []line{{removeCarpet, 110}, {stairTread, 14}, {refinishWood, 48}, {haulDebris, 1}},
		history: []event{
			{15 * day, send}, {14 * day, view}, {13 * day, accept}, {12*day + hour, requestBalance}, {12 * day, cancelRequest},
			{11 * day, requestDeposit(50)}, {10 * day, pay(fakeprocessor.ScenarioBankDebit)}, {6 * day, advancePayment(fakeprocessor.ScenarioFail)},
		},
	},
	{
		client: "Grace Okafor", title: "Upstairs bedrooms", age: 9 * day, isByMember: true,
		scope:   "Replace the carpet in three bedrooms with the same white oak as downstairs.",
		lines:   []line{{removeCarpet, 486}, {engineeredOak, 534.6}, {installWood, 486}, {quarterRound, 148}, {haulDebris, 1}},
		history: []event{{day + 5*hour, send}, {20 * hour, view}},
	},
	{
		client: "Elm Court Rentals", title: "Unit 9 carpet", age: 8*day + 6*hour,
		scope:   "Replace the carpet and pad in the living room and both bedrooms between tenants.",
		lines:   []line{{removeCarpet, 630}, {carpet, 77}, {installCarpet, 70}, {haulDebris, 1}},
		history: []event{{26 * hour, send}},
	},
	{
		client: "Elm Court Rentals", title: "Unit 4 plank", age: 8*day + 2*hour,
		scope:   "Remove the carpet throughout unit 4 and install vinyl plank.",
		lines:   []line{{removeCarpet, 500}, {vinylPlank, 550}, {installPlank, 500}, {quarterRound, 120}},
		history: []event{{8 * day, send}, {7 * day, view}, {5 * day, decline("The tenant renewed, so we’ll wait until summer.")}},
	},
	{
		client: "Linh Nguyen", title: "Backsplash", age: 6*day + hour, isByMember: true,
		scope:   "Install white subway tile from the counter to the cabinets, with light gray grout.",
		lines:   []line{{backerBoard, 48}, {subwayTile, 52.8}, {installWall, 48}},
		history: []event{{6 * day, send}, {5*day + 20*hour, view}, {5 * day, accept}, {22 * hour, requestBalance}},
	},
	{
		client: "Dana Whitfield", title: "Kitchen and hall floor", age: 3*day + 20*hour, discount: 79.79,
		scope:  "Remove the tile in the kitchen and hall, level the subfloor and install vinyl plank with new trim.",
		lines:  []line{{removeTile, 168}, {vinylPlank, 184.8}, {levelSubfloor, 3}, {installPlank, 168}, {quarterRound, 64}},
		note:   "Tile is cracked by the dishwasher and the subfloor dips there. She likes the light oak plank.",
		rooms:  []room{{"Kitchen", 12, 10, 2}, {"Hall", 12, 4, 3}},
		photos: []surface{oldTile, plankSample, wornOak},
		history: []event{
			{3*day + 19*hour, send}, {28 * hour, view}, {27*hour + 43*time.Minute, accept},
			{27*hour + 26*time.Minute, requestDeposit(50)}, {2 * hour, pay(fakeprocessor.ScenarioCreditCard)},
		},
	},
	{
		client: "Marcus Oyelaran", title: "Oak refinish", age: 3*day + 5*hour,
		scope:   "Sand the oak floors on both levels and the stairs, then apply three coats of satin waterborne finish.",
		lines:   []line{{refinishWood, 1180}, {stairTread, 13}, {quarterRound, 264}},
		photos:  []surface{wornOak},
		history: []event{{3*day + 3*hour, send}},
	},
	{
		client: "Priya Raman", title: "Guest bath tile", age: 3 * day,
		scope: "Remove the floor and tub surround tile, waterproof the walls and install porcelain tile on both.",
		lines: []line{
			{removeTile, 128}, {backerBoard, 128}, {waterproofing, 82}, {porcelainTile, 140.8},
			{installTile, 46}, {installWall, 82}, {haulDebris, 1},
		},
		history: []event{{2*day + 22*hour, send}, {2*day + 2*hour, view}},
	},
	{
		client: "Ben Kowalski", title: "Mudroom tile", age: day + 3*hour, isByMember: true,
		scope:       "Install porcelain tile over backer board in the mudroom.",
		lines:       []line{{backerBoard, 72}, {porcelainTile, 79.2}, {installTile, 72}},
		unsureLines: []line{{price{"Trim the exterior door to clear the tile", model.UnitEach, 120, "Labor"}, 1}},
		rooms:       []room{{"Mudroom", 9, 8, 2}},
	},
	{
		client: "Ana Castillo", title: "Primary bedroom plank", age: 6 * hour,
		scope: "Remove the carpet in the primary bedroom and closet and install vinyl plank.",
		lines: []line{{removeCarpet, 260}, {vinylPlank, 286}, {installPlank, 260}, {quarterRound, 78}},
	},
	{
		client: "Tom Becker", title: "Basement carpet", age: hour,
		note:   "Old carpet smells damp in the north corner, so check the slab. Wants a gray nylon with a thick pad.",
		rooms:  []room{{"Rec room", 24, 18, 2}, {"Office", 12, 11, 1}},
		photos: []surface{oldTile},
	},
}

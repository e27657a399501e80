package demo

import "chalkline/server/internal/model"

var clients = []model.Client{
	{Name: "Ana Castillo", Email: new("ana.castillo@mail.example"), Phone: new("(555) 010-0119"), JobAddress: new("77 Mesa Verde Drive")},
	{Name: "Ben Kowalski", Email: new("ben.k@mail.example"), Phone: new("(555) 010-0126"), JobAddress: new("940 Orchard Street")},
	{
		Name: "Dana Whitfield", Email: new("dana.whitfield@mail.example"), Phone: new("(555) 010-0177"),
		JobAddress: new("18 Juniper Lane"), Notes: new("Works from home. Two dogs: keep the side gate shut."),
	},
	{
		Name: "Elm Court Rentals", Email: new("office@elmcourt.example"), Phone: new("(555) 010-0150"),
		JobAddress: new("400 Elm Court"), Notes: new("Ask for Renee. Keys are at the office, 8 to 4."),
	},
	{Name: "Grace Okafor", Email: new("grace.okafor@mail.example"), Phone: new("(555) 010-0133"), JobAddress: new("215 Larkspur Avenue")},
	{Name: "Harbor Street Café", Email: new("mia@harborcafe.example"), Phone: new("(555) 010-0108"), JobAddress: new("12 Harbor Street")},
	{Name: "Linh Nguyen", Email: new("linh.nguyen@mail.example"), Phone: new("(555) 010-0164"), JobAddress: new("63 Cedar Hollow Road")},
	{Name: "Marcus Oyelaran", Email: new("marcus.o@mail.example"), Phone: new("(555) 010-0191"), JobAddress: new("1208 Fairmount Avenue")},
	{Name: "Priya Raman", Email: new("priya.raman@mail.example"), Phone: new("(555) 010-0185"), JobAddress: new("52 Willow Bend")},
	{Name: "Ruth Lindqvist", Email: new("ruth.l@mail.example"), JobAddress: new("9 Quarry Hill Road")},
	{
		Name: "Tom Becker", Phone: new("(555) 010-0112"),
		JobAddress: new("331 Birchwood Place"), Notes: new("Prefers texts. Home after 3."),
	},
}

type price struct {
	name      string
	unit      model.Unit
	unitPrice float64
	category  string
}

var (
	removeTile    = price{"Remove existing tile", model.UnitSquareFoot, 2.75, "Removal"}
	removeCarpet  = price{"Remove carpet and pad", model.UnitSquareFoot, 0.85, "Removal"}
	haulDebris    = price{"Haul away debris", model.UnitEach, 175, "Removal"}
	levelSubfloor = price{"Level subfloor", model.UnitHour, 85, "Prep"}
	backerBoard   = price{"Cement backer board", model.UnitSquareFoot, 3.1, "Prep"}
	waterproofing = price{"Waterproof membrane", model.UnitSquareFoot, 4.5, "Prep"}
	vinylPlank    = price{"Vinyl plank, 20 mil", model.UnitSquareFoot, 4.29, "Material"}
	engineeredOak = price{"Engineered white oak, 7 in", model.UnitSquareFoot, 8.95, "Material"}
	porcelainTile = price{"Porcelain tile, 12 × 24", model.UnitSquareFoot, 5.49, "Material"}
	subwayTile    = price{"Subway tile, 3 × 6", model.UnitSquareFoot, 6.75, "Material"}
	carpet        = price{"Nylon carpet with pad", model.UnitSquareYard, 27, "Material"}
	installPlank  = price{"Install plank", model.UnitSquareFoot, 3.25, "Labor"}
	installWood   = price{"Install hardwood", model.UnitSquareFoot, 4.75, "Labor"}
	installTile   = price{"Install floor tile", model.UnitSquareFoot, 9.5, "Labor"}
	installWall   = price{"Install wall tile", model.UnitSquareFoot, 18, "Labor"}
	installCarpet = price{"Install carpet", model.UnitSquareYard, 7.5, "Labor"}
	refinishWood  = price{"Sand and refinish, three coats", model.UnitSquareFoot, 5.5, "Labor"}
	stairTread    = price{"Refinish stair tread", model.UnitEach, 65, "Labor"}
	quarterRound  = price{"Quarter round", model.UnitLinearFoot, 3.5, "Trim"}
	transition    = price{"Transition strip", model.UnitEach, 45, "Trim"}
)

// prices omits levelSubfloor, so that the fixed assistant's draft has a line to confirm.
var prices = []price{
	removeTile, removeCarpet, haulDebris, backerBoard, waterproofing,
	vinylPlank, engineeredOak, porcelainTile, subwayTile, carpet,
	installPlank, installWood, installTile, installWall, installCarpet, refinishWood, stairTread,
	quarterRound, transition,
}

package model

import (
	"database/sql/driver"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Businesses' time zones must load on hosts without a zone database.
)

// Date is a calendar date as YYYY-MM-DD, so that < and > compare dates.
type Date string

// NewDate returns the date of instant in its own location.
func NewDate(instant time.Time) Date { return Date(instant.Format(time.DateOnly)) }

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return NewDate(d.toTime().AddDate(0, 0, dayCount)) }

// Format formats the date with a layout of package time.
func (d Date) Format(layout string) string { return d.toTime().Format(layout) }

// FormatLong formats the date as "March 31, 2027".
func (d Date) FormatLong() string { return d.Format("January 2, 2006") }

func (d Date) toTime() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: source has type %T, expected time.Time", source)
	}
	*d = NewDate(midnight)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return string(d), nil }

var locationsByName sync.Map

// LoadLocation returns the cached location of a stored time zone name. Names are validated
// before they are stored; one that does not load yields UTC.
func LoadLocation(name string) *time.Location {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return time.UTC
	}
	locationsByName.Store(name, location)
	return location
}

<resources>
    <string name="app_name">Clasp</string>
</resources>

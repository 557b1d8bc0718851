<resources>
    <string name="app_name">Readyleaf</string>
</resources>

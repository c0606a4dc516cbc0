<resources>
    <string name="app_name">Masma</string>
</resources>

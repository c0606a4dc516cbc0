<resources>
    <string name="app_name">مَسْمَع</string>
</resources>
